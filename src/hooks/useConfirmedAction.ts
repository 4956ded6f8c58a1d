import { type Confirmation, useConfirm } from '../context/ConfirmContext';
import { type AsyncAction, useAction } from './useAction';

/** A destructive action, which runs only after the user has confirmed it. */
export function useConfirmedAction(
  confirmation: Confirmation,
  perform: () => unknown,
): AsyncAction {
  const confirm = useConfirm();
  return useAction(async () => {
    if (await confirm(confirmation)) await perform();
  });
}
