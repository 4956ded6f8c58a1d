import type { SceneColor } from '../../../theme/sceneColors';
import { Disc, Group, type Placement, Shape, Stroke } from './shapes';

const POSES = {
  standing: { arms: 'M-4-20l-2 8M4-20l2 8', legs: 'M-2-11v10M2-11v10' },
  walking: { arms: 'M-3-20l-5 7M3-20l5 7', legs: 'M-1-11l-4 10M1-11l3 5v5' },
  waving: { arms: 'M-4-20l-2 8M3-20l5-3l1-6', legs: 'M-2-11v10M2-11l1 10' },
  running: { arms: 'M-3-20l-6 1l-2 4M3-20l4 4l5-3', legs: 'M-1-11l-3 6l-6 1M1-11l6 3l3 6' },
};
const HAIRSTYLES = {
  short: 'M-4.4 0a4.5 4.8 0 1 1 8.8-1q-5 0-6-2q-1 2-2.8 3z',
  long: 'M-5.5 5v-5a5.5 5.5 0 0 1 11 0v5h-2.5q2-5-2-8q-6 3-4 8z',
  bun: 'M-4.4 0a4.5 4.8 0 0 1 2.6-5.2a2.3 2.3 0 1 1 3.6 0a4.5 4.8 0 0 1 2.6 5.2q-3-1-4.4-3q-1.4 2-4.4 3z',
};

type Appearance = { shirt: SceneColor; skin: SceneColor; hair?: keyof typeof HAIRSTYLES };
type PersonProps = Placement & Appearance & { pose?: keyof typeof POSES };

export function Person({
  shirt,
  skin,
  hair = 'short',
  pose = 'standing',
  ...placement
}: PersonProps) {
  return (
    <Group {...placement}>
      <Stroke color="ink" width={3} d={POSES[pose].legs} />
      <Stroke color={skin} width={2.2} d={POSES[pose].arms} />
      <Shape color={shirt} d="M-4.5-10v-8.5a4.5 4 0 0 1 9 0v8.5z" />
      <Group x={0} y={-27}>
        <Disc color={skin} r={4} />
        <Shape color="ink" d={HAIRSTYLES[hair]} />
      </Group>
    </Group>
  );
}

type SeatedPersonProps = Placement & Appearance & { hasRaisedHand?: boolean };

export function SeatedPerson({
  shirt,
  skin,
  hair = 'short',
  hasRaisedHand,
  ...placement
}: SeatedPersonProps) {
  return (
    <Group {...placement}>
      {hasRaisedHand && (
        <>
          <Stroke color={skin} width={5} d="M17-30l1-14" />
          <Stroke color={shirt} width={6.5} d="M8-15q9-6 9-18" />
        </>
      )}
      <Shape color={shirt} d="M-14 0v-9q0-12 14-12t14 12v9z" />
      <Stroke color={skin} width={5.5} d="M0-25v5" />
      <Group x={0} y={-31} scale={1.9}>
        <Disc color={skin} r={4} />
        <Shape color="ink" d={HAIRSTYLES[hair]} />
      </Group>
    </Group>
  );
}
