import { Rect } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/themes';
import { ChartCanvas, formatSvgPercent } from './ChartCanvas';

type ProgressBarProps = {
  share: number;
  color?: ColorName;
  /** Draws a line at a threshold, such as the quorum. */
  markerShare?: number;
};

/** Decorative: the text beside it states the numbers. */
export function ProgressBar({ share, color = 'primary', markerShare }: ProgressBarProps) {
  const colors = useColors();
  const inset = markerShare === undefined ? 0 : 4;
  return (
    <ChartCanvas height={8 + 2 * inset}>
      <Rect y={inset} width="100%" height={8} rx={4} fill={colors.neutralContainer} />
      <Rect y={inset} width={formatSvgPercent(share)} height={8} rx={4} fill={colors[color]} />
      {markerShare !== undefined && (
        <Rect
          x={formatSvgPercent(Math.min(markerShare, 0.99))}
          width={2}
          height="100%"
          fill={colors.text}
        />
      )}
    </ChartCanvas>
  );
}
