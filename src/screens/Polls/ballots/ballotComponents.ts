import type { ComponentType } from 'react';
import type { PollKind } from '../../../api/schema';
import type { BallotProps } from './ballotDraft';
import { BudgetBallot } from './BudgetBallot';
import { DateBallot } from './DateBallot';
import { EstimateBallot } from './EstimateBallot';
import { FeedbackBallot } from './FeedbackBallot';
import { LikertBallot } from './LikertBallot';
import { MotionBallot } from './MotionBallot';
import { OpenTextBallot } from './OpenTextBallot';
import { RankedBallot } from './RankedBallot';
import { ScoringBallot } from './ScoringBallot';
import { SelectionBallot } from './SelectionBallot';
import { SingleChoiceBallot } from './SingleChoiceBallot';

export const BALLOT_COMPONENTS: Record<PollKind, ComponentType<BallotProps>> = {
  single_choice: SingleChoiceBallot,
  multiple_choice: SelectionBallot,
  approval: SelectionBallot,
  yes_no: MotionBallot,
  yes_no_abstain: MotionBallot,
  ranked: RankedBallot,
  scoring: ScoringBallot,
  likert: LikertBallot,
  date: DateBallot,
  budget: BudgetBallot,
  feature_feedback: FeedbackBallot,
  open_text: OpenTextBallot,
  numeric_estimate: EstimateBallot,
};
