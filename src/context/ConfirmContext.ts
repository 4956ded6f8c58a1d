import { createContext, useContext } from 'react';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to `danger`. */
  variant?: 'danger' | 'filled';
};

export const ConfirmContext = createContext<(confirmation: Confirmation) => Promise<boolean>>(
  () => {
    throw new Error('useConfirm requires a ConfirmProvider');
  },
);

/** Returns a function that asks before a destructive action, and resolves with the answer. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
