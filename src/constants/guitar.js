import { createRange } from '../utils/math';

export const STRING_COUNT = 6;
export const MAX_FRET = 19;
/** String numbers in the order of tunings and chord shapes: low E first. */
export const STRINGS = [6, 5, 4, 3, 2, 1];
export const FRETS = createRange(0, MAX_FRET);
export const INLAY_FRETS = [3, 5, 7, 9, 12, 15, 17, 19];

export const MAX_TRANSPOSE = 12;
export const MAX_VELOCITY = 127;
export const DEFAULT_VELOCITY = 96;

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 3;
export const DEFAULT_ZOOM = 1.5;
export const ZOOM_STEP = 0.25;
