import { BOLD_MARKUP } from './markdown';

export type Selection = { start: number; end: number };
export type EditorState = { text: string; selection: Selection };

const LINE_PREFIX = /^(#{1,6}|[-*+]|\d+[.)]) +/;
const URL_SCHEME = 'https://';

function replaceRange(text: string, { start, end }: Selection, replacement: string): EditorState {
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    selection: { start, end: start + replacement.length },
  };
}

/** Markup beside a space has no effect, and a double tap often selects the space after a word. */
function trimSelection({ text, selection }: EditorState): Selection {
  const selectedText = text.slice(selection.start, selection.end);
  const start = selection.end - selectedText.trimStart().length;
  return { start, end: start + selectedText.trim().length };
}

function makeLineBold(line: string): string {
  const prefix = LINE_PREFIX.exec(line)?.[0] ?? '';
  return prefix + line.slice(prefix.length).replace(/\S(.*\S)?/, `${BOLD_MARKUP}$&${BOLD_MARKUP}`);
}

export function toggleBold(state: EditorState, placeholder: string): EditorState {
  const { text } = state;
  const { start, end } = trimSelection(state);
  const selectedText = text.slice(start, end);
  const { length } = BOLD_MARKUP;
  if (text.endsWith(BOLD_MARKUP, start) && text.startsWith(BOLD_MARKUP, end)) {
    return replaceRange(text, { start: start - length, end: end + length }, selectedText);
  }
  if (selectedText.includes(BOLD_MARKUP)) {
    return replaceRange(text, { start, end }, selectedText.replaceAll(BOLD_MARKUP, ''));
  }

  const boldText = (selectedText || placeholder).split('\n').map(makeLineBold).join('\n');
  const result = replaceRange(text, { start, end }, boldText);
  if (selectedText) return result;
  return { ...result, selection: { start: start + length, end: result.selection.end - length } };
}

/** Gives each selected line the prefix of a heading or a list, or removes it if all have it. */
export function toggleLinePrefix(
  { text, selection }: EditorState,
  getPrefix: (lineIndex: number) => string,
): EditorState {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split(/\n+/);
  const hasPrefix = lines.every((line, index) => line.startsWith(getPrefix(index)));
  const newLines = lines.map(
    (line, index) => (hasPrefix ? '' : getPrefix(index)) + line.replace(LINE_PREFIX, ''),
  );
  const result = replaceRange(text, { start, end }, newLines.join('\n'));
  return { ...result, selection: { ...result.selection, start: result.selection.end } };
}

/** Selects the part that remains to be typed or pasted: the label of an address, or the address. */
export function insertLink(state: EditorState, placeholder: string): EditorState {
  const selection = trimSelection(state);
  const selectedText = state.text.slice(selection.start, selection.end);
  const isAddress = /^https?:\/\/\S+$/i.test(selectedText);
  const label = isAddress ? placeholder : selectedText || placeholder;
  const link = `[${label}](${isAddress ? selectedText : URL_SCHEME})`;
  const missingPart = isAddress ? label : URL_SCHEME;
  const start = selection.start + (isAddress ? link.indexOf(label) : link.lastIndexOf(URL_SCHEME));
  return {
    ...replaceRange(state.text, selection, link),
    selection: { start, end: start + missingPart.length },
  };
}
