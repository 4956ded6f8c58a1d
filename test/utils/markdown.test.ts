import { convertToPlainText, parseMarkdown } from '../../src/utils/markdown';
import { insertLink, toggleBold, toggleLinePrefix } from '../../src/utils/markdownEditing';
import { joinSpans, splitByDirection } from '../../src/utils/textSpans';

const listSpans = (text: string) => parseMarkdown(text).flatMap(({ spans }) => spans);
const buildState = (text: string, start: number, end: number) => ({
  text,
  selection: { start, end },
});

describe('parseMarkdown', () => {
  it('reads bold text, links and bare addresses', () => {
    expect(listSpans('**Call** [311](tel:311) https://example.org/_a_/b')).toEqual([
      { text: 'Call', isBold: true },
      { text: ' ', isBold: false },
      { text: '311', isBold: false, url: 'tel:311' },
      { text: ' ', isBold: false },
      { text: 'https://example.org/_a_/b', isBold: false, url: 'https://example.org/_a_/b' },
    ]);
  });

  it.each(['2*3*4 and __init__', '<b>Roof</b> &amp;', '[Lease](javascript:alert(1))', 'One\nTwo'])(
    'keeps %j as it was typed',
    (text) => {
      expect(listSpans(text)).toEqual([{ text }]);
    },
  );

  it('keeps the typed numbers of a list, with or without a text', () => {
    const markers = parseMarkdown('4. Roof\n9. Boiler\n2027.').map(({ marker }) => marker);

    expect(markers).toEqual(['4.', '9.', '2027.']);
  });
});

it('converts Markdown to a plain text with its addresses', () => {
  const text = convertToPlainText('# Heat\n- **Read** [this](https://example.org)', 'markdown');

  expect(text).toBe('Heat\n• Read this (https://example.org)');
});

it('splits a text only where the direction of its lines changes', () => {
  const parts = splitByDirection([{ text: 'Hello\nall\n\nمرحبا\n311' }, { text: '\nBye' }]);

  expect(parts.map(joinSpans)).toEqual(['Hello\nall', '\nمرحبا\n311', 'Bye']);
});

describe('toolbar commands', () => {
  it('leaves a selected space outside the bold markup', () => {
    expect(toggleBold(buildState('No heat today', 3, 8), 'bold').text).toBe('No **heat** today');
  });

  it('removes the markup around a bold selection', () => {
    expect(toggleBold(buildState('No **heat**', 5, 9), 'bold').text).toBe('No heat');
  });

  it('selects a placeholder if nothing is selected', () => {
    expect(toggleBold(buildState('', 0, 0), 'bold')).toEqual(buildState('**bold**', 2, 6));
  });

  it('replaces the prefix of every selected line', () => {
    const state = buildState('Bring\n- Pen\nLease', 9, 14);

    expect(toggleLinePrefix(state, (index) => `${index + 1}. `).text).toBe(
      'Bring\n1. Pen\n2. Lease',
    );
  });

  it('selects the address of a new link', () => {
    expect(insertLink(buildState('Lease', 0, 5), 'link')).toEqual(
      buildState('[Lease](https://)', 8, 16),
    );
  });
});
