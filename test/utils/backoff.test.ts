import { getBackoffDelay } from '../../src/utils/backoff';

it.each([
  [0, 500],
  [1, 1000],
  [4, 8000],
])('delays attemptIndex=%d by at least %d ms', (attemptIndex, expected) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0);

  expect(getBackoffDelay(attemptIndex)).toBe(expected);
});

it.each([5, 5000])('caps the delay at 30 seconds for attemptIndex=%d', (attemptIndex) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(1);

  expect(getBackoffDelay(attemptIndex)).toBe(30_000);
});
