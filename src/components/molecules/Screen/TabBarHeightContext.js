import { createContext } from 'react';

/** The height of the tab bar beneath a screen. It is undefined outside the tabs. */
export const TabBarHeightContext = createContext(undefined);
