import { usePreventRemove } from '@react-navigation/native';
import { type Confirmation, useConfirm } from '../context/ConfirmContext';
import { useAppNavigation } from './useAppNavigation';

/** Asks before the screen closes, while it holds input that no draft keeps. */
export function useLeaveConfirmation(hasUnsavedInput: boolean, confirmation: Confirmation) {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirm(confirmation)) navigation.dispatch(data.action);
  });
}
