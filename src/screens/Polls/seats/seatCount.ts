import type { z } from 'zod';
import type { PollDetail } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { parseNonNegativeInteger } from '../../../utils/numbers';
import { addFieldError, findWholeNumberError } from '../../../utils/validation';
import type { PollValues } from '../editor/pollValues';

export function getSeatCount(config: PollDetail['config']): number {
  return 'seatCount' in config ? config.seatCount : 1;
}

/** Returns nothing for one seat, so that an ordinary poll never mentions seats. */
export function formatSeatCount(config: PollDetail['config']): string | undefined {
  const count = getSeatCount(config);
  return count > 1 ? i18n.t('seats.count', { count }) : undefined;
}

export function parseSeatCount(text: string): number {
  return parseNonNegativeInteger(text).value ?? 1;
}

export function readSeatCount({ seatCount }: { seatCount: number }): Partial<PollValues> {
  return { seatCount: String(seatCount) };
}

export function checkSeatCount({ seatCount, options }: PollValues, context: z.RefinementCtx) {
  const range = { minimum: 1, maximum: options.length };
  addFieldError(context, ['seatCount'], findWholeNumberError(seatCount, range));
}
