import type { PluralityTally, PollDetail } from '../../../api/schema';
import { Card } from '../../../components/layout/Card';
import { formatNumber } from '../../../i18n/formatNumbers';
import type { ResultRow } from '../results/resultRows';
import { CandidateBar, type CandidateStatus } from './CandidateBar';

type SeatChartProps = {
  poll: PollDetail;
  tally: PluralityTally;
  rows: ResultRow[];
  ownIds: string[];
};

export function SeatChart({ poll, tally, rows, ownIds }: SeatChartProps) {
  function getStatus(optionId: string): CandidateStatus | undefined {
    if (tally.tiedIds.includes(optionId)) return 'tied';
    if (!tally.winnerIds.includes(optionId)) return undefined;
    return poll.status === 'closed' ? 'elected' : 'leading';
  }

  return (
    <Card gap={14}>
      {rows.map(({ id, label, share }) => (
        <CandidateBar
          key={id}
          label={label}
          valueText={formatNumber(tally.voteCounts[id] ?? 0)}
          share={share}
          status={getStatus(id)}
          isOwn={ownIds.includes(id)}
        />
      ))}
    </Card>
  );
}
