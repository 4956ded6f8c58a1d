import { buildMessageSpans, findEditEnd, findMentionQuery } from '../../src/utils/mentions';

it.each([
  ['Ask @Ir', 'Ir'],
  ['@', ''],
  ['اسأل @أمل', 'أمل'],
  ['dana@example', undefined],
  ['@Irina now', undefined],
])('finds the name that is being typed in %s', (text, expected) => {
  expect(findMentionQuery(text, text.length)).toBe(expected);
});

it('finds the cursor after typing in the middle of a text', () => {
  expect(findEditEnd('Ask @ today', 'Ask @I today')).toBe(6);
});

it('marks the longest matching name, whatever characters it has', () => {
  const spans = buildMessageSpans('@Al (3B) and @Alba', [{ name: 'Al' }, { name: 'Al (3B)' }]);

  expect(spans.filter(({ isMention }) => isMention)).toEqual([
    { text: '@Al (3B)', isMention: true },
  ]);
});
