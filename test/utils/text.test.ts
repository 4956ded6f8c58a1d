import {
  capitalizeFirstLetter,
  convertDigitsToAscii,
  getInitials,
  isRtlText,
  splitLinks,
} from '../../src/utils/text';

describe('convertDigitsToAscii', () => {
  it.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '0123456789'])('converts %s', (text) => {
    expect(convertDigitsToAscii(text)).toBe('0123456789');
  });
});

describe('capitalizeFirstLetter', () => {
  it.each([
    ['январь 2027 г.', 'Январь 2027 г.'],
    ['', ''],
  ])('converts "%s" to "%s"', (text, expected) => {
    expect(capitalizeFirstLetter(text)).toBe(expected);
  });
});

describe('isRtlText', () => {
  it.each(['محضر.pdf', '2027: محضر', '👍 نعم', 'שלום', '\ufee3\ufea4\ufec0\ufeae'])(
    'is true for "%s", whose first letter is right-to-left',
    (text) => {
      expect(isRtlText(text)).toBe(true);
    },
  );

  it.each(['Thanks, أمل', 'Устав', '谢谢 أمل', '٣ rooms', '2027', ''])(
    'is false for "%s"',
    (text) => {
      expect(isRtlText(text)).toBe(false);
    },
  );
});

describe('getInitials', () => {
  it.each([
    ['María Ortiz', 'MO'],
    ['  élise   van der Berg ', 'ÉV'],
    ['Ирина Волкова', 'ИВ'],
    ['Dana', 'D'],
    ['', ''],
  ])('abbreviates "%s" to "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });

  it.each([
    ['Dana (treasurer)', 'DT'],
    ['ТСЖ «Берёзка»', 'ТБ'],
    ['Parents & Teachers', 'PT'],
    ['🏠 Building 4', 'B4'],
  ])('skips the symbols of "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });

  it('returns one letter for an Arabic name', () => {
    expect(getInitials('أمل خوري')).toBe('أ');
  });

  it('returns the first symbol of a name without letters', () => {
    expect(getInitials('🌻🌻')).toBe('🌻');
  });
});

describe('splitLinks', () => {
  const listLinks = (text: string) =>
    splitLinks(text).flatMap((part) => (part.isLink ? part.text : []));

  it('keeps the text around a link', () => {
    expect(splitLinks('See https://example.org/a?b=1#c, then vote')).toEqual([
      { text: 'See ', isLink: false },
      { text: 'https://example.org/a?b=1#c', isLink: true },
      { text: ', then vote', isLink: false },
    ]);
  });

  it('finds every link, in any letter case', () => {
    expect(listLinks('Https://a.example\nhttp://b.example')).toEqual([
      'Https://a.example',
      'http://b.example',
    ]);
  });

  it.each([
    'https://example.org/a.',
    '(https://example.org/a)',
    '«https://example.org/a»',
    '“https://example.org/a”',
    'https://example.org/a…',
    'هل قرأت https://example.org/a؟',
  ])('excludes the punctuation of "%s"', (text) => {
    expect(listLinks(text)).toEqual(['https://example.org/a']);
  });

  it.each([
    ['a right-to-left mark', 'https://example.org/a\u200fشكرًا'],
    ['a zero-width space', 'https://example.org/a\u200b'],
    ['an emoji', 'https://example.org/a👍🏽thanks'],
    ['a flag', 'https://example.org/a🇲🇽'],
    ['a full stop and an emoji', 'https://example.org/a.❤️'],
    ['asterisks', '**https://example.org/a**'],
  ])('ends a link before %s', (_description, text) => {
    expect(listLinks(text)).toEqual(['https://example.org/a']);
  });

  it.each([
    'https://example.org/*/a_',
    'https://example.org/Жильцы',
    'https://example.org/اجاره\u200cنامه',
  ])('keeps all of "%s"', (text) => {
    expect(listLinks(text)).toEqual([text]);
  });

  it.each(['https://example.org/Rent_(law)', '(see https://example.org/Rent_(law)).'])(
    'keeps the balanced parentheses of "%s"',
    (text) => {
      expect(listLinks(text)).toEqual(['https://example.org/Rent_(law)']);
    },
  );

  it.each(['javascript:alert(1)', 'file:///minutes.pdf', 'convoca://join?code=A', 'https://'])(
    'finds no link in "%s"',
    (text) => {
      expect(listLinks(text)).toEqual([]);
    },
  );
});
