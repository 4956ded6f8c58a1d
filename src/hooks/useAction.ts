import { useRef, useState } from 'react';
import { describeError, isApiFailure } from '../utils/errors';
import { showErrorToast } from '../utils/feedback';

export type AsyncAction<Arguments extends unknown[] = []> = {
  run(...args: Arguments): Promise<void>;
  isBusy: boolean;
};

/** Wraps a button's work: it ignores a second tap while busy, and shows a failure as a toast. */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const [isBusy, setIsBusy] = useState(false);
  // Two taps can arrive before the state has rendered.
  const isRunning = useRef(false);

  async function run(...args: Arguments) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await perform(...args);
    } catch (error) {
      showErrorToast(describeError(error));
      if (!isApiFailure(error)) console.error(error);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
