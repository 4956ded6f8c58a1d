import { createContext } from 'react';
import type { OriginalToggle } from '../../../hooks/useOriginalToggle';

/** The screen holds the toggle, because it also changes the labels of the ballot and the results. */
export const OriginalToggleContext = createContext<OriginalToggle | null>(null);
