import { linkAddresses, type TextSpan } from './textSpans';

const UNFINISHED_MENTION = /(?:^|[\s(])@([^\s@]{0,40})$/;

/** Returns where an edit of `previousText` ends in `text`, which is where the cursor is. */
export function findEditEnd(previousText: string, text: string): number {
  const commonLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < commonLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < commonLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return text.length - suffixLength;
}

/** Returns what is typed between an @ at the start of a word and `cursorIndex`. */
export function findMentionQuery(text: string, cursorIndex: number): string | undefined {
  return UNFINISHED_MENTION.exec(text.slice(0, cursorIndex))?.[1];
}

/** Splits `text` so that each odd index holds an @ with one of `names`. */
function splitMentions(text: string, names: string[]): string[] {
  if (names.length === 0) return [text];
  const patterns = [...names]
    .sort((first, second) => second.length - first.length)
    .map((name) => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return text.split(new RegExp(`(@(?:${patterns.join('|')}))(?![\\p{L}\\p{N}_])`, 'u'));
}

export function buildMessageSpans(body: string, mentions: { name: string }[]): TextSpan[] {
  const names = mentions.map(({ name }) => name);
  return splitMentions(body, names).flatMap((text, index) =>
    index % 2 === 1 ? [{ text, isMention: true }] : linkAddresses({ text }),
  );
}
