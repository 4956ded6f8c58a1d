import type { PollDetail, PollResults } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { formatDateParts } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/joinDetails';
import { getKindDefinition } from '../kinds';
import { formatResultRow } from '../results/resultRows';
import { formatTurnout, getTurnout } from '../turnout';
import { describeMethod } from './describeMethod';
import { listVerdicts } from './listVerdicts';

/** The result as plain text, to paste into minutes or a message. */
export function buildResultSummary(poll: PollDetail, results: PollResults): string {
  const { listRows } = getKindDefinition(poll.kind).result;
  const rows = results.ballotCount > 0 ? listRows(poll, results) : [];
  const paragraphs = [
    poll.question,
    // The outcome comes first, because it can overrule the count.
    poll.outcome && `${i18n.t('results.outcome')}\n${poll.outcome.text}`,
    ...listVerdicts(poll, results).map(({ title, detail }) => joinDetails(title, detail)),
    rows.map(formatResultRow).join('\n'),
    joinDetails(
      formatTurnout(poll, getTurnout(poll)),
      results.quorumReached && i18n.t('results.quorumReached'),
      describeMethod(poll).name,
      i18n.t('polls.closedAt', {
        date: formatDateParts(poll.closesAt, { year: 'numeric', month: 'long', day: 'numeric' }),
      }),
    ),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
