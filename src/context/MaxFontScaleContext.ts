import { createContext } from 'react';

/** The largest factor by which the system's text size setting enlarges a text. */
export const MaxFontScaleContext = createContext(2);
