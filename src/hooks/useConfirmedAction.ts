import { type Confirmation, useConfirm } from '../context/ConfirmContext';
import { type AsyncAction, useAction } from './useAction';

/** A destructive action, which runs only after the user has confirmed it. */
export function useConfirmedAction(
  confirmation: Confirmation,
  perform: () => unknown,
): AsyncAction {
  const confirm = useConfirm();
  // A separate action, so that `isBusy` is false while the confirmation is open.
  const action = useAction(async () => perform());
  const { run } = useAction(async () => {
    if (await confirm(confirmation)) await action.run();
  });
  return { run, isBusy: action.isBusy };
}
