import type { SceneColor } from '../../../theme/sceneColors';
import { Group, type Placement, Shape, Stroke } from './shapes';

type PlantProps = Placement & { color?: SceneColor };

export function Tree({ color = 'leaf', ...placement }: PlantProps) {
  return (
    <Group {...placement}>
      <Shape color={color} d="M-10-15a12 12 0 0 1-5-22a15 15 0 0 1 30 0a12 12 0 0 1-5 22z" />
      <Shape color="shade" d="M15-37a12 12 0 0 1-5 22h-20q22-3 25-22z" />
      <Stroke color="sheen" width={3} d="M-9-39q1-7 8-8" />
      <Stroke color="bark" width={2.4} d="M0-1v-29M0-18l-6-6M0-22l5-5" />
    </Group>
  );
}

export function Pine({ color = 'pine', ...placement }: PlantProps) {
  return (
    <Group {...placement}>
      <Shape color={color} d="M0-48l9 16h-4l9 14h-5l8 13h-15v5h-4v-5h-15l8-13h-5l9-14h-4z" />
      <Shape color="shade" d="M0-48l9 16h-4l9 14h-5l8 13h-17z" />
    </Group>
  );
}

export function Bush({ color = 'pine', ...placement }: PlantProps) {
  return (
    <Group {...placement}>
      <Shape color={color} d="M-17 0a8 8 0 0 1 7-11a10 10 0 0 1 19 1a7 7 0 0 1 8 10z" />
      <Stroke color="pink" width={2.6} d="M-9-5h.1M-1-12h.1M3-5h.1M11-5h.1" />
    </Group>
  );
}

export function PottedPlant(placement: Placement) {
  return (
    <Group {...placement}>
      <Shape color="pine" d="M0-12q-17-4-17-22q16 4 17 22q1-18 17-22q0 18-17 22z" />
      <Shape color="leaf" d="M0-12q-12-16 0-32q12 16 0 32z" />
      <Shape color="coral" d="M-9-14h18l-3 14h-12z" />
    </Group>
  );
}
