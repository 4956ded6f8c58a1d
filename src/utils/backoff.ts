const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential back-off with jitter, so that many clients do not retry at one instant. */
export function getBackoffDelay(attemptIndex: number): number {
  return Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptIndex) * (0.5 + Math.random() / 2);
}
