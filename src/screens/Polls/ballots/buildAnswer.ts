import { LIMITS } from '../../../api/limits';
import type { EstimateConfig, PollDetail } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { findLengthError } from '../../../utils/validation';
import { parseEstimate } from '../parseEstimate';
import { type Answer, type BallotDraft, readPoints, sumPoints } from './ballotDraft';

/** Has no answer while the draft is incomplete. `errorMessage` says why, unless that is obvious. */
type AnswerResult = { answer?: Answer; errorMessage?: string };

function requireEveryOption(poll: PollDetail, entries: object, answer: Answer): AnswerResult {
  const count = poll.options.filter(({ id }) => !(id in entries)).length;
  return count === 0 ? { answer } : { errorMessage: i18n.t('ballots.unanswered', { count }) };
}

function buildBudgetAnswer(poll: PollDetail, total: number, draft: BallotDraft): AnswerResult {
  const points: Record<string, number> = {};
  for (const { id } of poll.options) {
    const optionPoints = readPoints(draft, id);
    if (optionPoints === undefined) return { errorMessage: i18n.t('validation.notAWholeNumber') };
    points[id] = optionPoints;
  }
  if (sumPoints(poll, draft) !== total) {
    return { errorMessage: i18n.t('ballots.wrongTotal', { total }) };
  }
  return { answer: { kind: 'budget', points } };
}

function buildEstimateAnswer(config: EstimateConfig, text: string): AnswerResult {
  const { value, errorMessage } = parseEstimate(text, {
    minimum: config.min ?? LIMITS.EstimateAnswer.value.minimum,
    maximum: config.max ?? LIMITS.EstimateAnswer.value.maximum,
  });
  return value === undefined ? { errorMessage } : { answer: { kind: 'numeric_estimate', value } };
}

function buildFeedbackAnswer(feedback: BallotDraft['feedback']): AnswerResult {
  const entries = Object.values(feedback);
  const errorMessage = entries
    .map(({ comment }) => findLengthError(comment, LIMITS.Feedback.comment))
    .find(Boolean);
  return errorMessage || entries.length === 0
    ? { errorMessage }
    : { answer: { kind: 'feature_feedback', feedback } };
}

function buildTextAnswer(text: string): AnswerResult {
  if (!text.trim()) return {};
  const errorMessage = findLengthError(text, LIMITS.OpenTextAnswer.text);
  return errorMessage ? { errorMessage } : { answer: { kind: 'open_text', text } };
}

export function buildAnswer(poll: PollDetail, draft: BallotDraft): AnswerResult {
  const { config } = poll;
  const { optionIds, choice, scores, likertValue, availability } = draft;
  const [optionId] = optionIds;

  switch (config.kind) {
    case 'single_choice':
      return optionId ? { answer: { kind: config.kind, optionId } } : {};
    case 'multiple_choice':
    case 'ranked':
      return optionIds.length > 0 ? { answer: { kind: config.kind, optionIds } } : {};
    case 'approval':
      return { answer: { kind: config.kind, optionIds } };
    case 'yes_no':
    case 'yes_no_abstain':
      return choice ? { answer: { kind: config.kind, choice } } : {};
    case 'scoring':
      return requireEveryOption(poll, scores, { kind: config.kind, scores });
    case 'likert':
      return likertValue === null ? {} : { answer: { kind: config.kind, value: likertValue } };
    case 'date':
      return requireEveryOption(poll, availability, { kind: config.kind, availability });
    case 'budget':
      return buildBudgetAnswer(poll, config.total, draft);
    case 'feature_feedback':
      return buildFeedbackAnswer(draft.feedback);
    case 'open_text':
      return buildTextAnswer(draft.text);
    case 'numeric_estimate':
      return buildEstimateAnswer(config, draft.text);
  }
}
