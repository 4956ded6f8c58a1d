import { z } from 'zod';
import { i18n } from '../i18n';
import { isBlankText } from './invisibleCharacters';
import { parseNonNegativeInteger } from './numbers';

type LengthLimits = { minLength?: number; maxLength: number };
type RangeLimits = { minimum: number; maximum: number };

/** Counts code points, as the server does, so that an emoji is one character. */
export function findLengthError(
  text: string,
  { minLength = 0, maxLength }: LengthLimits,
): string | undefined {
  const length = isBlankText(text) ? 0 : [...text.trim()].length;
  if (length > maxLength) {
    return i18n.t('validation.tooLong', { count: length - maxLength });
  }
  if (length >= minLength) return undefined;
  if (minLength === 1) return i18n.t('validation.required');
  return i18n.t('validation.tooShort', { count: minLength });
}

export function findIntegerRangeError(
  text: string,
  { minimum, maximum }: RangeLimits,
): string | undefined {
  const { value } = parseNonNegativeInteger(text);
  if (value !== undefined && value >= minimum && value <= maximum) return undefined;
  return i18n.t('validation.wholeNumberRange', { minimum, maximum });
}

export function addFieldError(
  context: z.RefinementCtx,
  path: (string | number)[],
  message: string | false | undefined,
): void {
  if (message) context.addIssue({ code: 'custom', path, message });
}

export function buildTextSchema(limits: LengthLimits) {
  return z
    .string()
    .trim()
    .superRefine((text, context) => addFieldError(context, [], findLengthError(text, limits)));
}

/** A typed whole number that may be left empty. */
export function buildOptionalNumberSchema(limits: RangeLimits) {
  return z
    .string()
    .trim()
    .superRefine((text, context) =>
      addFieldError(context, [], text && findIntegerRangeError(text, limits)),
    );
}
