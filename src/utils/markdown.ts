import createParser, { type Token } from 'markdown-it';
import type { TextFormat } from '../api/schema';
import { linkAddresses, type TextSpan } from './textSpans';

export type TextBlock = {
  kind: 'heading' | 'subheading' | 'paragraph' | 'divider';
  spans: TextSpan[];
  listDepth: number;
  /** The bullet, or the number as it was typed, if the block starts a list item. */
  marker?: string;
};

export const BOLD_MARKUP = '**';
const ALLOWED_LINK = /^(https?:\/\/|mailto:|tel:)/i;

// The server configures the same parser in core/formatted_text.py.
const parser = createParser('zero', { maxNesting: 100 });
parser.enable(['emphasis', 'heading', 'hr', 'link', 'list', 'newline']);
parser.validateLink = (url) => ALLOWED_LINK.test(url);

/** Only `**` is emphasis, so that `2*3*4` and `__init__` keep their characters. */
function getTokenText({ tag, content, markup }: Token): string {
  return tag === 'br' ? '\n' : content || markup;
}

function listSpans(tokens: Token[]): TextSpan[] {
  const spans: TextSpan[] = [];
  let span: TextSpan = { text: '' };
  function startSpan(changes: Partial<TextSpan>) {
    spans.push(span);
    span = { ...span, text: '', ...changes };
  }

  for (const token of tokens) {
    if (token.markup === BOLD_MARKUP) startSpan({ isBold: token.type === 'strong_open' });
    else if (token.tag === 'a') startSpan({ url: token.attrGet('href')?.toString() });
    else span.text += getTokenText(token);
  }
  return [...spans, span].flatMap(linkAddresses);
}

export function parseMarkdown(text: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  let kind: TextBlock['kind'] = 'paragraph';
  let listDepth = 0;
  let marker: string | undefined;
  function addBlock(spans: TextSpan[]) {
    blocks.push({ kind, spans, listDepth, marker });
    kind = 'paragraph';
    marker = undefined;
  }

  for (const token of parser.parse(text, {})) {
    if (token.tag === 'li') {
      // An item without a text of its own, such as the line "2027.", still shows its marker.
      if (marker) addBlock([]);
      listDepth += token.nesting;
      if (token.type === 'list_item_open') marker = token.info ? token.info + token.markup : '•';
    } else if (token.type === 'heading_open') {
      kind = token.tag === 'h1' ? 'heading' : 'subheading';
    } else if (token.type === 'hr') {
      kind = 'divider';
      addBlock([]);
    } else if (token.children) {
      addBlock(listSpans(token.children));
    }
  }
  return blocks;
}

function formatBlock({ marker, spans }: TextBlock): string {
  const parts = spans.map(({ text, url }) => (url && url !== text ? `${text} (${url})` : text));
  return (marker ? `\n${marker} ` : '\n\n') + parts.join('');
}

export function convertToPlainText(text: string, format: TextFormat): string {
  return format === 'plain' ? text : parseMarkdown(text).map(formatBlock).join('').trim();
}
