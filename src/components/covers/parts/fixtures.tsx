import type { SceneColor } from '../../../theme/sceneColors';
import { Disc, Group, listSteps, type Placement, Shape, Stroke } from './shapes';

const FLAG_COLORS: SceneColor[] = ['red', 'gold', 'violet', 'leaf'];
const WIRE = 'M0 0q200 44 400 0';
/** Evenly spaced points on the quadratic curve of `WIRE`. */
const WIRE_POINTS = listSteps(1 / 48, 1 / 24, 24).map(
  (share) => `M${400 * share} ${88 * share * (1 - share)}`,
);

export function Bunting(placement: Placement) {
  const flags = WIRE_POINTS.map((point) => `${point}m-5.5 0h11l-5.5 12z`);
  return (
    <Group {...placement}>
      <Stroke color="bark" width={0.8} d={WIRE} />
      {FLAG_COLORS.map((color, colorIndex) => (
        <Shape
          key={color}
          color={color}
          d={flags.filter((_, index) => index % FLAG_COLORS.length === colorIndex).join('')}
        />
      ))}
    </Group>
  );
}

export function StringLights(placement: Placement) {
  const bulbs = WIRE_POINTS.map((point) => `${point}m0 3v1`).join('');
  return (
    <Group {...placement}>
      <Stroke color="bark" width={0.8} d={WIRE} />
      <Stroke color="glow" width={13} d={bulbs} />
      <Stroke color="sun" width={5} d={bulbs} />
    </Group>
  );
}

export function StreetLamp(placement: Placement) {
  return (
    <Group {...placement}>
      <Disc color="glow" y={-42} r={15} />
      <Shape color="bulb" d="M-4.5-46h9l-2 9h-5z" />
      <Stroke color="ink" width={1.8} d="M0 0v-37M-3 0h6M-2.5-37h5M-5-46l5-3l5 3z" />
    </Group>
  );
}

export function Bicycle(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke color="ink" width={1.3} d="M-9 0a6 6 0 1 0-.1 0M10 0a6 6 0 1 0-.1 0" />
      <Stroke color="cream" d="M-9-6l5-8h11l-7 8zM0-6l-5-11h-2M10-6l-4-12h3" />
    </Group>
  );
}
