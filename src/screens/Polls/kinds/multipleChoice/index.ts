import { i18n } from '../../../../i18n';
import { parseNonNegativeInteger } from '../../../../utils/numbers';
import { addFieldError, findIntegerRangeError } from '../../../../utils/validation';
import { formatSelection } from '../../ballots/answerParts';
import { LABEL_OPTIONS } from '../../editor/optionEditors';
import { checkSeatCount, parseSeatCount, readSeatCount } from '../../seats/seatValues';
import type { PollKindDefinition } from '../definition';
import { PLURALITY_RESULT } from '../pluralityResult';
import { PLURALITY_SEATS } from '../pluralitySeats';
import { MaxChoicesField } from './MaxChoicesField';
import { MultipleChoiceBallot } from './MultipleChoiceBallot';

export const multipleChoiceKind: PollKindDefinition<'multiple_choice'> = {
  icon: 'checkbox-multiple-outline',
  group: 'prioritize',
  editor: {
    options: LABEL_OPTIONS,
    ConfigFields: MaxChoicesField,
    checkConfig(values, context) {
      const range = { minimum: 1, maximum: values.options.length };
      addFieldError(context, ['maxChoices'], findIntegerRangeError(values.maxChoices, range));
      checkSeatCount(values, context);
    },
    buildConfig: ({ kind, maxChoices, seatCount }) => ({
      kind,
      seatCount: parseSeatCount(seatCount),
      max: parseNonNegativeInteger(maxChoices).value ?? 0,
    }),
    readConfig: (config) => ({ ...readSeatCount(config), maxChoices: String(config.max) }),
  },
  ballot: {
    Fields: MultipleChoiceBallot,
    describeConfig: ({ max }) => i18n.t('ballots.multipleInstructions', { maximum: max }),
    getPaperMarks: ({ options, config }) => ({
      choices: options,
      minPerPaper: 1,
      maxPerPaper: config.max,
    }),
    buildAnswer: (_poll, { optionIds }) =>
      optionIds.length > 0 ? { answer: { kind: 'multiple_choice', optionIds } } : {},
    readAnswer: ({ optionIds }) => ({ optionIds }),
    formatAnswer: (poll, { optionIds }) => formatSelection(poll, optionIds),
  },
  result: PLURALITY_RESULT,
  seats: PLURALITY_SEATS,
};
