import { preserveExtension } from '../../../src/screens/Files/paths';

it.each([
  ['scan001.pdf', 'March minutes', 'March minutes.pdf'],
  ['scan001.pdf', 'Minutes 10.03.2027', 'Minutes 10.03.2027.pdf'],
  ['scan001.pdf', 'Minutes.PDF', 'Minutes.PDF'],
  ['scan001.pdf', 'Letter to Mr.Smith', 'Letter to Mr.Smith.pdf'],
  ['README', 'Notes', 'Notes'],
])('preserveExtension renames %s as "%s" to "%s"', (oldName, newName, expected) => {
  expect(preserveExtension(oldName, newName)).toBe(expected);
});
