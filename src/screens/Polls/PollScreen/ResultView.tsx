import type { PollDetail, PollResults } from '../../../api/schema';
import type { Answer } from '../ballots/ballotDraft';
import { getKindDefinition } from '../kinds';
import { VerdictCard } from '../results/VerdictCard';
import { listVerdicts } from './listVerdicts';

type ResultViewProps = { poll: PollDetail; results: PollResults; ownAnswer: Answer | null };

export function ResultView({ poll, results, ownAnswer }: ResultViewProps) {
  const { Chart, listRows } = getKindDefinition(poll.kind).result;
  // While voting continues, the counts are shown but nothing is declared.
  const verdicts = listVerdicts(poll, results).filter(
    ({ style }) => poll.status === 'closed' || style === 'summary',
  );
  return (
    <>
      {verdicts.map((verdict) => (
        <VerdictCard key={verdict.style} verdict={verdict} />
      ))}
      {results.ballotCount > 0 && (
        <Chart
          poll={poll}
          tally={results.tally}
          rows={listRows(poll, results)}
          ownAnswer={ownAnswer}
        />
      )}
    </>
  );
}
