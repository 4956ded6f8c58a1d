import type { z } from 'zod';
import { parseNonNegativeInteger } from '../../../utils/numbers';
import { addFieldError, findIntegerRangeError } from '../../../utils/validation';
import type { PollValues } from '../editor/pollValues';

export function parseSeatCount(text: string): number {
  return parseNonNegativeInteger(text).value ?? 1;
}

export function readSeatCount({ seatCount }: { seatCount: number }): Partial<PollValues> {
  return { seatCount: String(seatCount) };
}

export function checkSeatCount({ seatCount, options }: PollValues, context: z.RefinementCtx) {
  const range = { minimum: 1, maximum: options.length };
  addFieldError(context, ['seatCount'], findIntegerRangeError(seatCount, range));
}
