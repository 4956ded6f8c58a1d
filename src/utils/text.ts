const ARABIC_DIGIT = /[٠-٩۰-۹]/g;
const LETTER_OR_DIRECTION_MARK = /[\p{L}\u200e\u200f]/u;
const LETTER_OR_DIGIT = /[\p{L}\p{Nd}]/u;
const RTL_CHARACTER = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
/**
 * A link ends at a space, an emoji or a direction mark. It keeps balanced parentheses, and leaves
 * the closing punctuation to its sentence.
 */
const LINK =
  /(https?:\/\/(?:[^\s<>()«»“”\p{So}\p{Extended_Pictographic}\p{Bidi_Control}\u200b\u2060]|\([^\s<>()]*\))+(?<![.,;:!?'"`*~\]،؛؟’…\p{Cf}]))/iu;

export function convertDigitsToAscii(text: string): string {
  // Both Arabic digit blocks start at a multiple of 16.
  return text.replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function hasDirection(text: string): boolean {
  return LETTER_OR_DIRECTION_MARK.test(text);
}

export function isRtlText(text: string): boolean {
  return RTL_CHARACTER.test(LETTER_OR_DIRECTION_MARK.exec(text)?.[0] ?? '');
}

export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => LETTER_OR_DIGIT.exec(word)?.[0] ?? []);
  if (letters.length === 0) return [...name.trim()][0] ?? '';
  // Two Arabic letters would join into a word.
  return letters
    .slice(0, isRtlText(name) ? 1 : 2)
    .join('')
    .toUpperCase();
}

/** Wraps text in Unicode isolates, so that its direction does not reorder the text around it. */
export function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}

export function splitLinks(text: string): { text: string; isLink: boolean }[] {
  return text.split(LINK).map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}
