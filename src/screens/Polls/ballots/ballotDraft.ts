import type { BallotRequest, DateAnswer, Feedback, MotionAnswer } from '../../../api/schema';

export type Answer = BallotRequest['answer'];
export type Availability = DateAnswer['availability'][string];

/** A ballot that is being filled in. Each kind uses the field that its answer also has. */
export type BallotDraft = {
  optionIds: string[];
  /** Tells an approval ballot that rejects every option from an untouched one. */
  isNoneChosen?: boolean;
  choice: MotionAnswer['choice'] | null;
  scores: Record<string, number>;
  likertValue: number | null;
  availability: Record<string, Availability>;
  /** As typed, by option id. */
  pointTexts: Record<string, string>;
  feedback: Record<string, Feedback>;
  /** An open answer, or an estimate as typed. */
  text: string;
};

export const EMPTY_DRAFT: BallotDraft = {
  optionIds: [],
  choice: null,
  scores: {},
  likertValue: null,
  availability: {},
  pointTexts: {},
  feedback: {},
  text: '',
};
