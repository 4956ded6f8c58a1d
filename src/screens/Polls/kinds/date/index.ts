import { i18n } from '../../../../i18n';
import { joinDetails } from '../../../../i18n/joinDetails';
import { getShare } from '../../../../utils/numbers';
import { formatEntries, requireEveryOption } from '../../ballots/answerParts';
import { getOptionLabel } from '../../pollOptions';
import { formatChoiceCount } from '../../results/resultRows';
import { buildSingleWinnerVerdict } from '../../results/verdicts';
import type { PollKindDefinition } from '../definition';
import { DateBallot } from './DateBallot';
import { DateResult } from './DateResult';
import { SLOT_OPTIONS } from './slotOptions';

export const dateKind: PollKindDefinition<'date'> = {
  icon: 'calendar-question',
  group: 'ask',
  editor: { options: SLOT_OPTIONS, buildConfig: ({ kind }) => ({ kind }) },
  ballot: {
    Fields: DateBallot,
    buildAnswer: (poll, { availability }) =>
      requireEveryOption(poll, availability, { kind: 'date', availability }),
    readAnswer: ({ availability }) => ({ availability }),
    formatAnswer: (poll, { availability }) =>
      formatEntries(poll, availability, (choice) => i18n.t(`ballots.choices.${choice}`)),
  },
  result: {
    Chart: DateResult,
    listRows: (poll, { tally, ballotCount }) =>
      tally.slots.map(({ optionId, yesCount, maybeCount, noCount }) => ({
        id: optionId,
        label: getOptionLabel(poll, optionId),
        share: getShare(yesCount, ballotCount),
        valueText: joinDetails(
          formatChoiceCount('yes', yesCount),
          formatChoiceCount('maybe', maybeCount),
          formatChoiceCount('no', noCount),
        ),
      })),
    buildVerdict: (_poll, { tally }, rows) => buildSingleWinnerVerdict(tally.winnerIds, rows),
  },
};
