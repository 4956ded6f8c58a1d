import { describeError } from '../../src/utils/errors';

it.each([
  ['event_full', 'Event is full'],
  ['invalid_code', 'Code not valid'],
  ['offline', "You're offline"],
])('describes failureCode=%s as "%s"', (failureCode, expected) => {
  expect(describeError({ failureCode })).toBe(expected);
});

it.each([
  ['an unknown failure code', { failureCode: 'added_in_a_later_release' }],
  ['an exception', new Error('ENOSPC')],
  ['null', null],
])('describes %s with the generic message', (_, error) => {
  expect(describeError(error)).toBe('Something went wrong. Please try again.');
});
