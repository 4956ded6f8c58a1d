import { hasDirection, isRtlText, splitLinks } from './text';

export type TextSpan = { text: string; isBold?: boolean; isMention?: boolean; url?: string };

export function joinSpans(spans: TextSpan[]): string {
  return spans.map(({ text }) => text).join('');
}

/** Turns the web addresses in `span` into links. */
export function linkAddresses(span: TextSpan): TextSpan[] {
  if (span.url) return [span];
  return splitLinks(span.text)
    .filter(({ text }) => text !== '')
    .map(({ text, isLink }) => ({ ...span, text, url: isLink ? text : undefined }));
}

function sliceSpans(spans: TextSpan[], start: number, end: number): TextSpan[] {
  let offset = 0;
  return spans.flatMap((span) => {
    const text = span.text.substring(start - offset, end - offset);
    offset += span.text.length;
    return text === '' ? [] : { ...span, text };
  });
}

/** Splits at each line break where the direction changes. A line without letters changes nothing. */
export function splitByDirection(spans: TextSpan[]): TextSpan[][] {
  // Blank lines go with the line below them, because a trailing line break has no reliable height.
  const lines = [...joinSpans(spans).matchAll(/\n*[^\n]+/g)].filter(([line]) => hasDirection(line));
  const directions = lines.map(([line]) => isRtlText(line));
  const breakIndexes = lines
    .filter((_line, index) => index > 0 && directions[index] !== directions[index - 1])
    .map((line) => line.index);
  return [-1, ...breakIndexes].map((previousBreakIndex, index) =>
    sliceSpans(spans, previousBreakIndex + 1, breakIndexes[index] ?? Infinity),
  );
}
