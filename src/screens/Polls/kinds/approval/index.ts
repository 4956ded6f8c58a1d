import { i18n } from '../../../../i18n';
import { formatSelection } from '../../ballots/answerParts';
import { LABEL_OPTIONS } from '../../editor/optionEditors';
import { checkSeatCount, parseSeatCount, readSeatCount } from '../../seats/seatValues';
import type { PollKindDefinition } from '../definition';
import { PLURALITY_RESULT } from '../pluralityResult';
import { PLURALITY_SEATS } from '../pluralitySeats';
import { ApprovalBallot } from './ApprovalBallot';

export const approvalKind: PollKindDefinition<'approval'> = {
  icon: 'check-all',
  group: 'prioritize',
  editor: {
    options: LABEL_OPTIONS,
    checkConfig: checkSeatCount,
    buildConfig: ({ kind, seatCount }) => ({ kind, seatCount: parseSeatCount(seatCount) }),
    readConfig: readSeatCount,
  },
  ballot: {
    Fields: ApprovalBallot,
    getPaperMarks: ({ options }) => ({
      choices: options,
      minPerPaper: 0,
      maxPerPaper: options.length,
    }),
    buildAnswer: (_poll, { optionIds, isNoneChosen }) =>
      optionIds.length > 0 || isNoneChosen ? { answer: { kind: 'approval', optionIds } } : {},
    readAnswer: ({ optionIds }) => ({ optionIds, isNoneChosen: optionIds.length === 0 }),
    formatAnswer: (poll, { optionIds }) =>
      formatSelection(poll, optionIds) || i18n.t('ballots.none'),
  },
  result: PLURALITY_RESULT,
  seats: PLURALITY_SEATS,
};
