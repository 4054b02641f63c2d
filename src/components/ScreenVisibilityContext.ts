import { createContext } from 'react';

/** False in a screen that stays mounted under another, where a loop would still run each frame. */
export const ScreenVisibilityContext = createContext(true);
