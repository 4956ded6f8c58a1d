import type { UseFormReturn } from 'react-hook-form';
import type { PollDetail } from '../../../api/schema';
import type { DraftControls } from '../../../hooks/useDraftForm';
import type { PollValues } from '../editor/pollValues';

export type SteppedFormProps = {
  form: UseFormReturn<PollValues> & DraftControls;
  poll?: PollDetail;
  /** Set for a new runoff. */
  tiedPoll?: PollDetail;
};

export type PollStepProps = SteppedFormProps & { onComplete(): void };
