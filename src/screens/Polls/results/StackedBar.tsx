import { Rect } from 'react-native-svg';
import { ChartCanvas, formatSvgPercent } from '../../../components/graphics/ChartCanvas';
import { useColors } from '../../../theme/themes';
import { GrowingBar } from './GrowingBar';
import { type Segment, stackSegments } from './segments';

type StackedBarProps = { segments: Segment[]; height?: number };

export function StackedBar({ segments, height = 10 }: StackedBarProps) {
  const colors = useColors();
  return (
    <GrowingBar>
      <ChartCanvas height={height}>
        <Rect y={1} width="100%" height={height - 2} rx={5} fill={colors.neutralContainer} />
        {stackSegments(segments).map(({ start, share, color, opacity }, index) => (
          <Rect
            key={index}
            x={formatSvgPercent(start)}
            width={formatSvgPercent(share)}
            height={height}
            rx={5}
            fill={colors[color]}
            fillOpacity={opacity}
            stroke={colors.surface}
            strokeWidth={2}
          />
        ))}
      </ChartCanvas>
    </GrowingBar>
  );
}
