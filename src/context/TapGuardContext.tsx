import { createContext, type PropsWithChildren, useContext } from 'react';

/** The `layoutKey` values of all enclosing scopes, joined. */
export const TapGuardContext = createContext('');

/**
 * Restarts the tap guard of each control in `children` when `layoutKey` changes. A control gets no
 * layout event when an ancestor moves it or uncovers it, so that ancestor reports it here.
 */
export function TapGuardScope({ layoutKey, children }: PropsWithChildren<{ layoutKey: string }>) {
  const parentKey = useContext(TapGuardContext);
  return <TapGuardContext value={`${parentKey}/${layoutKey}`}>{children}</TapGuardContext>;
}
