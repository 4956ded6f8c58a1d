import { createContext } from 'react';

/** The height of the screen's footer, which sits between the content and the keyboard. */
export const FooterHeightContext = createContext(0);
