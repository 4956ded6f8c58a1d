import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/graphics/Badge';
import { ProgressBar } from '../../../components/graphics/ProgressBar';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import { GrowingBar } from './GrowingBar';
import type { ResultRow } from './resultRows';
import { ValueRow } from './ValueRow';

type LabeledBarProps = { row: ResultRow; isWinner: boolean; isOwn?: boolean; markerShare?: number };

export function LabeledBar({ row, isWinner, isOwn, markerShare }: LabeledBarProps) {
  const { t } = useTranslation();
  const value = (
    <AppText variant={isWinner ? 'captionStrong' : 'caption'} color={isWinner ? 'text' : 'neutral'}>
      {row.valueText}
    </AppText>
  );
  return (
    <Column gap={6}>
      <ValueRow value={value}>
        <AppText variant={isWinner ? 'label' : 'body'}>{row.label}</AppText>
        {isOwn && <Badge tone="green" label={t('ballots.yourVote')} />}
      </ValueRow>
      <GrowingBar>
        <ProgressBar
          share={row.share}
          color={isWinner ? 'primary' : 'secondaryBar'}
          markerShare={markerShare}
        />
      </GrowingBar>
    </Column>
  );
}

type BarChartProps = {
  rows: ResultRow[];
  winnerIds: (string | null)[];
  ownIds?: string[];
  markerShare?: number;
};

export function BarChart({ rows, winnerIds, ownIds, markerShare }: BarChartProps) {
  return (
    <Card gap={14}>
      {rows.map((row) => (
        <LabeledBar
          key={row.id}
          row={row}
          isWinner={winnerIds.includes(row.id)}
          isOwn={ownIds?.includes(row.id)}
          markerShare={markerShare}
        />
      ))}
    </Card>
  );
}
