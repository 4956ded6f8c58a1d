const ARABIC_DIGIT = /[٠-٩۰-۹]/g;
const FIRST_LETTER = /[A-Za-zÀ-ɏͰ-ԯ]|([\u0590-\u08ff])/;
const LINK = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?'")\]،؛؟»])/i;

export function convertDigitsToAscii(text: string): string {
  // Both Arabic digit blocks start at a multiple of 16.
  return text.replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function isRtlText(text: string): boolean {
  return FIRST_LETTER.exec(text)?.[1] !== undefined;
}

export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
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
