import type { PollDetail } from '../../api/schema';
import type { AnswerResult } from './ballots/answerParts';
import { type Answer, type BallotDraft, EMPTY_DRAFT } from './ballots/ballotDraft';
import { getKindDefinition } from './kinds';

export function buildAnswer(poll: PollDetail, draft: BallotDraft): AnswerResult {
  return getKindDefinition(poll.kind).ballot.buildAnswer(poll, draft);
}

export function convertToDraft(answer: Answer | null): BallotDraft {
  if (!answer) return EMPTY_DRAFT;
  return { ...EMPTY_DRAFT, ...getKindDefinition(answer.kind).ballot.readAnswer(answer) };
}

export function formatAnswer(poll: PollDetail, answer: Answer): string {
  return getKindDefinition(poll.kind).ballot.formatAnswer(poll, answer);
}
