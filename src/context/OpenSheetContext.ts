import { createContext } from 'react';

/** Adds `change` to the number of open sheets. */
export const OpenSheetContext = createContext<(change: 1 | -1) => void>(() => undefined);
