import type {
  BallotRequest,
  DateAnswer,
  Feedback,
  MotionAnswer,
  PollDetail,
} from '../../../api/schema';
import { formatDecimalInput, parseNonNegativeInteger } from '../../../utils/numbers';

export type Answer = BallotRequest['answer'];
export type Availability = DateAnswer['availability'][string];

/** A ballot that is being filled in. Each kind uses the field that its answer also has. */
export type BallotDraft = {
  optionIds: string[];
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

export type BallotProps = {
  poll: PollDetail;
  draft: BallotDraft;
  onChange(changes: Partial<BallotDraft>): void;
};

const EMPTY_DRAFT: BallotDraft = {
  optionIds: [],
  choice: null,
  scores: {},
  likertValue: null,
  availability: {},
  pointTexts: {},
  feedback: {},
  text: '',
};

export function convertToDraft(answer: Answer | null): BallotDraft {
  switch (answer?.kind) {
    case 'single_choice':
      return { ...EMPTY_DRAFT, optionIds: [answer.optionId] };
    case 'likert':
      return { ...EMPTY_DRAFT, likertValue: answer.value };
    case 'budget':
      return {
        ...EMPTY_DRAFT,
        pointTexts: Object.fromEntries(
          Object.entries(answer.points).map(([id, points]) => [id, String(points)]),
        ),
      };
    case 'numeric_estimate':
      return { ...EMPTY_DRAFT, text: formatDecimalInput(answer.value) };
    default:
      return { ...EMPTY_DRAFT, ...answer };
  }
}

/** Returns undefined if the typed text is not a whole number. An empty field is zero points. */
export function readPoints(draft: BallotDraft, optionId: string): number | undefined {
  return parseNonNegativeInteger(draft.pointTexts[optionId]?.trim() || '0').value;
}

export function sumPoints(poll: PollDetail, draft: BallotDraft): number {
  return poll.options.reduce((sum, { id }) => sum + (readPoints(draft, id) ?? 0), 0);
}
