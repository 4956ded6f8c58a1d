import { LABEL_OPTIONS } from '../../editor/optionEditors';
import { getOptionLabel } from '../../pollOptions';
import type { PollKindDefinition } from '../definition';
import { PLURALITY_RESULT } from '../pluralityResult';
import { SingleChoiceBallot } from './SingleChoiceBallot';

export const singleChoiceKind: PollKindDefinition<'single_choice'> = {
  icon: 'radiobox-marked',
  group: 'decide',
  editor: { options: LABEL_OPTIONS, buildConfig: ({ kind }) => ({ kind }) },
  ballot: {
    Fields: SingleChoiceBallot,
    getPaperMarks: ({ options }) => ({ choices: options, minPerPaper: 1, maxPerPaper: 1 }),
    buildAnswer: (_poll, { optionIds: [optionId] }) =>
      optionId ? { answer: { kind: 'single_choice', optionId } } : {},
    readAnswer: ({ optionId }) => ({ optionIds: [optionId] }),
    formatAnswer: (poll, { optionId }) => getOptionLabel(poll, optionId),
  },
  result: PLURALITY_RESULT,
};
