import { createContext } from 'react';

/**
 * A ref to the neck's touch handlers. Android sends every finger to the view that the first finger
 * hit, so the screen passes on what arrives elsewhere while a thumb rests on a bar or a margin.
 */
export const ScreenTouchContext = createContext(null);
