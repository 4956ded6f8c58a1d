import { createContext } from 'react';

/** True for the controls of a header that lies over a cover. */
export const IsOnCoverContext = createContext(false);
