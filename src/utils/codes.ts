import { convertDigitsToAscii } from './text';

export type CodeKind = 'digits' | 'letters';

export const CODE_LENGTH = 8;
const CYRILLIC_HOMOGLYPHS = 'АСЕНКМРТХУасенкмртху';
const LATIN_HOMOGLYPHS = 'ACEHKMPTXYacehkmptxy';
const CODE_IN_LINK = /(?:\/invite\/|[?&#]code=)([a-z\d]+)/i;
/** Invite codes omit the characters that resemble others. */
const ALPHABETS: Record<CodeKind, string> = { digits: '0-9', letters: '2-9AC-HJKMNP-RT-Y' };

function convertHomoglyphs(text: string): string {
  return text.replace(
    /[А-я]/g,
    (letter) => LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(letter)] ?? letter,
  );
}

/** Lists each word, and each pair of adjacent words, that has the form of a code. */
function listCandidates(text: string, kind: CodeKind): string[] {
  const codePattern = new RegExp(`^[${ALPHABETS[kind]}]{4} ?[${ALPHABETS[kind]}]{4}$`, 'i');
  const words = text.split(/[^\p{L}\d]+/u);
  return words
    .flatMap((word, index) => [word, words.slice(index, index + 2).join(' ')])
    .filter((candidate) => codePattern.test(candidate));
}

/** Ranks a code above a word such as "attached", and above a phone number. */
function scoreCandidate(candidate: string): number {
  const traits = [/\d/, /[a-z]/i, /^[^a-z]+$/];
  return traits.filter((trait) => trait.test(candidate)).length;
}

function findCodeInText(text: string, kind: CodeKind): string | undefined {
  const candidates = listCandidates(text, kind);
  const highestScore = Math.max(...candidates.map(scoreCandidate));
  return candidates.findLast((candidate) => scoreCandidate(candidate) === highestScore);
}

/** Reads a code that was typed, or pasted as a link or with the text around it. */
export function normalizeCode(text: string, kind: CodeKind): string {
  const latinText = convertHomoglyphs(convertDigitsToAscii(text));
  const code = CODE_IN_LINK.exec(text)?.[1] ?? findCodeInText(latinText, kind) ?? latinText;
  return code
    .toUpperCase()
    .replace(kind === 'digits' ? /\D/g : /[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);
}

export function groupCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
