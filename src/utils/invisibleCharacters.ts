/** The blank Braille pattern, U+2800, is invisible without being default-ignorable. */
const INVISIBLE_CHARACTER = /[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu;
/** These change how their neighbours look: joiners inside a word or an emoji, and a flag's tags. */
const SHAPING_CHARACTER =
  /((?<=[\u0620-\u{1faff}])[\u200c\u200d](?=[\u0620-\u{1faff}])|[\u{e0061}-\u{e007a}])/u;

export function isBlankText(text: string): boolean {
  return text.replace(INVISIBLE_CHARACTER, '').trim() === '';
}

function removeIneffectiveCharacters(word: string): string {
  // The odd parts are the captured shaping characters.
  return word
    .split(SHAPING_CHARACTER)
    .map((part, index) => (index % 2 === 1 ? part : part.replace(INVISIBLE_CHARACTER, '')))
    .join('');
}

/** Returns a key that is equal for texts that look the same apart from letter case. */
export function buildComparisonKey(text: string): string {
  const words = text.split(/\s+/).map(removeIneffectiveCharacters);
  return words.filter(Boolean).join(' ').normalize('NFC').toLowerCase();
}
