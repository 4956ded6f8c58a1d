import { useId } from 'react';
import { useTheme } from 'react-native-paper';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { SceneColor } from '../../../theme/sceneColors';
import { Disc, Group, Shape, Stroke, useSceneColor } from './shapes';

const CLOUD = 'a6 6 0 0 1 2-12a10 10 0 0 1 19-4a8 8 0 0 1 13 5a5.5 5.5 0 0 1 1 11z';
const STARS =
  'M18 30h.1M52 62h.1M84 18h.1M118 48h.1M150 26h.1M186 56h.1M214 14h.1M246 40h.1M278 20h.1M306 58h.1M340 30h.1M372 66h.1M388 16h.1';

type SkyProps = { color: SceneColor; sunX: number; sunY: number; cloudXs: [number, number] };

export function Sky({ color, sunX, sunY, cloudXs }: SkyProps) {
  const gradientId = useId();
  const { dark } = useTheme();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.15} stopColor={useSceneColor(color)} />
          <Stop offset={0.85} stopColor={useSceneColor('horizon')} />
        </LinearGradient>
      </Defs>
      <Rect width={400} height={180} fill={`url(#${gradientId})`} />
      <Stroke color="star" width={1.6} d={STARS} />
      <Group x={sunX} y={sunY}>
        <Disc color="halo" r={29} />
        <Disc color="halo" r={21} />
        {dark ? (
          <Shape color="sun" d="M1-11a11 11 0 1 0 10 14a9 9 0 0 1-10-14z" />
        ) : (
          <Disc color="sun" r={14} />
        )}
      </Group>
      <Shape color="cloud" d={`M${cloudXs[0]} 54${CLOUD}M${cloudXs[1]} 72${CLOUD}`} />
    </>
  );
}
