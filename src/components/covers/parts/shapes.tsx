import type { PropsWithChildren } from 'react';
import { useTheme } from 'react-native-paper';
import { Circle, G, Path } from 'react-native-svg';
import { SCENE_COLORS, type SceneColor } from '../../../theme/sceneColors';

export function useSceneColor(name: SceneColor): string {
  return SCENE_COLORS[name][useTheme().dark ? 'dark' : 'light'];
}

export function Shape({ color, d }: { color: SceneColor; d: string }) {
  return <Path d={d} fill={useSceneColor(color)} />;
}

type StrokeProps = { color: SceneColor; width?: number; d: string };

export function Stroke({ color, width = 1.5, d }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={useSceneColor(color)}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

type DiscProps = { color: SceneColor; x?: number; y?: number; r: number };

export function Disc({ color, x = 0, y = 0, r }: DiscProps) {
  return <Circle cx={x} cy={y} r={r} fill={useSceneColor(color)} />;
}

export type Placement = { x: number; y: number; scale?: number };

/** Moves the origin of `children` to a point of the scene. */
export function Group({ x, y, scale = 1, children }: PropsWithChildren<Placement>) {
  return <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>;
}

/** Repeats `relativePath` on a grid as one path, because each element is a native view. */
export function repeatPath(relativePath: string, xs: number[], ys: number[]): string {
  return ys.flatMap((y) => xs.map((x) => `M${x} ${y}${relativePath}`)).join('');
}

export function listSteps(start: number, step: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index * step);
}
