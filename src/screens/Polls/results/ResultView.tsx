import type { PollDetail, PollResults } from '../../../api/schema';
import { type Answer, convertToDraft } from '../ballots/ballotDraft';
import { BarChart } from './BarChart';
import { DateResult } from './DateResult';
import { EstimateResult } from './EstimateResult';
import { FeedbackResult } from './FeedbackResult';
import { LikertResult } from './LikertResult';
import { MotionResult } from './MotionResult';
import { OpenTextResult } from './OpenTextResult';
import { RankedResult } from './RankedResult';
import { listResultRows, type ResultRow } from './resultRows';
import { ScoringResult } from './ScoringResult';
import { VerdictCard } from './VerdictCard';
import { listVerdicts } from './verdicts';

export type ChartProps<Tally> = { poll: PollDetail; tally: Tally; rows: ResultRow[] };

type ResultViewProps = { poll: PollDetail; results: PollResults; ownAnswer: Answer | null };

function ResultChart({ poll, results, ownAnswer }: ResultViewProps) {
  const { tally } = results;
  const chartProps = { poll, rows: listResultRows(poll, results) };

  switch (tally.kind) {
    case 'single_choice':
    case 'multiple_choice':
    case 'approval':
    case 'budget':
      return (
        <BarChart
          rows={chartProps.rows}
          winnerIds={tally.winnerIds}
          ownIds={convertToDraft(ownAnswer).optionIds}
        />
      );
    case 'yes_no':
    case 'yes_no_abstain':
      return <MotionResult {...chartProps} tally={tally} />;
    case 'ranked':
      return <RankedResult {...chartProps} tally={tally} />;
    case 'scoring':
      return <ScoringResult {...chartProps} tally={tally} />;
    case 'likert':
      return <LikertResult {...chartProps} tally={tally} />;
    case 'date':
      return <DateResult {...chartProps} tally={tally} />;
    case 'feature_feedback':
      return <FeedbackResult {...chartProps} tally={tally} />;
    case 'numeric_estimate':
      return <EstimateResult {...chartProps} tally={tally} />;
    case 'open_text':
      return <OpenTextResult poll={poll} />;
  }
}

export function ResultView(props: ResultViewProps) {
  const { poll, results } = props;
  // While voting continues, the counts are shown but nothing is declared.
  const verdicts = listVerdicts(poll, results).filter(
    ({ style }) => poll.status === 'closed' || style === 'summary',
  );
  return (
    <>
      {verdicts.map((verdict) => (
        <VerdictCard key={verdict.style} verdict={verdict} />
      ))}
      {results.ballotCount > 0 && <ResultChart {...props} />}
    </>
  );
}
