import type { FieldValues } from 'react-hook-form';
import { describeError, type FailureCode, getFailureCode } from '../../utils/errors';
import { showErrorToast } from '../../utils/feedback';
import { type Edit, isUnchangedRetry } from '../../utils/merge';

const DUPLICATE_CODES: FailureCode[] = ['already_reported', 'already_appealed'];

/**
 * Returns whether the server has this report or appeal, possibly from an attempt whose response was
 * lost. Otherwise the caller must cancel the submit, so that the next one does not count as a retry.
 */
export function checkSubmission(error: unknown, edit: Edit<FieldValues>): boolean {
  if (error && !DUPLICATE_CODES.includes(getFailureCode(error))) throw error;
  const isAccepted = !error || isUnchangedRetry(edit);
  if (!isAccepted) showErrorToast(describeError(error));
  return isAccepted;
}
