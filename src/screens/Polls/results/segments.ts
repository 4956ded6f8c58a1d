import type { ColorName } from '../../../theme/colors';
import { sumNumbers } from '../../../utils/numbers';

export type Segment = { share: number; color: ColorName; opacity?: number };

/** Adds to each segment the share at which it starts. */
export function stackSegments(segments: Segment[]) {
  return segments.map((segment, index) => ({
    ...segment,
    start: sumNumbers(segments.slice(0, index).map(({ share }) => share)),
  }));
}
