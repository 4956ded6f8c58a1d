import type { PollDetail } from '../../../api/schema';
import { restoreOriginal } from '../../../utils/translationValues';
import { buildNewPollValues, type PollValues } from '../editor/pollValues';
import { getKindDefinition } from '../kinds';
import { readPollTextValues } from './pollTranslations';

export function convertToPollValues(shownPoll: PollDetail): PollValues {
  const poll = restoreOriginal(shownPoll);
  const { kind, question, description, anonymous, liveResults, opensAt, closesAt } = poll;
  const { editor } = getKindDefinition(kind);
  return {
    ...buildNewPollValues(poll.communityId),
    ...editor.readConfig?.(poll.config),
    ...editor.options.readOptions(poll.options),
    ...readPollTextValues(poll),
    kind,
    question,
    description,
    anonymous,
    liveResults,
    opensAt,
    closesAt,
    electorate: poll.electorate,
    quorumFieldName: poll.quorumCount === null ? 'quorumPercent' : 'quorumCount',
    quorumPercent: String(poll.quorumPercent ?? ''),
    quorumCount: String(poll.quorumCount ?? ''),
    paperBallots: poll.paperBallots,
    opensLater: poll.status === 'draft' && !poll.meetingId,
    agendaItemId: poll.meetingVote?.agendaItemId,
  };
}
