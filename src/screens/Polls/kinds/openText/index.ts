import { LIMITS } from '../../../../api/limits';
import { i18n } from '../../../../i18n';
import { findLengthError } from '../../../../utils/validation';
import type { AnswerResult } from '../../ballots/answerParts';
import { NO_OPTIONS } from '../../editor/optionEditors';
import type { PollKindDefinition } from '../definition';
import { OpenTextBallot } from './OpenTextBallot';
import { OpenTextResult } from './OpenTextResult';

function buildTextAnswer(text: string): AnswerResult {
  if (!text.trim()) return {};
  const errorMessage = findLengthError(text, LIMITS.OpenTextAnswer.text);
  return errorMessage ? { errorMessage } : { answer: { kind: 'open_text', text } };
}

export const openTextKind: PollKindDefinition<'open_text'> = {
  icon: 'text',
  group: 'ask',
  editor: { options: NO_OPTIONS, buildConfig: ({ kind }) => ({ kind }) },
  ballot: {
    Fields: OpenTextBallot,
    buildAnswer: (_poll, { text }) => buildTextAnswer(text),
    readAnswer: ({ text }) => ({ text }),
    formatAnswer: (_poll, { text }) => text,
  },
  result: {
    Chart: OpenTextResult,
    listRows: () => [],
    buildVerdict: (_poll, { ballotCount }) => ({
      style: 'summary',
      title: i18n.t('results.answerCount', { count: ballotCount }),
      detail: i18n.t('pollKinds.open_text.hint'),
    }),
  },
};
