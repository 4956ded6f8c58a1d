import { buildComparisonKey } from '../../src/utils/invisibleCharacters';
import { findLengthError } from '../../src/utils/validation';

it.each(['\u200b', '\u3164 \u3164', '\u2800\u200f'])('treats %j as an empty field', (text) => {
  expect(findLengthError(text, { minLength: 1, maxLength: 10 })).toBe('Please fill this in');
});

it.each(['Roof\u200f', '\u200e ROOF', 'Ro\u200dof'])('compares %j as "roof"', (text) => {
  expect(buildComparisonKey(text)).toBe('roof');
});

it.each(['👩\u200d🔧', 'می\u200cخواهم'])('keeps the joiner in %s', (text) => {
  expect(buildComparisonKey(text)).toBe(text);
});
