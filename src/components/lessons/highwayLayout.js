import { STRING_COUNT } from '../../constants/guitar';
import { clamp } from '../../utils/math';

export const BEAT_WIDTH = 90;
/** The distance from a bar line to the bar's first beat. */
export const BAR_MARGIN = 15;
/** Notes are due when they reach this x. */
export const PLAY_LINE_X = 96;

export const getNoteRadius = (height) => clamp(height / 10.5, 7, 12);

export function getLaneY(height, string) {
  const margin = getNoteRadius(height) + 1;
  return margin + ((string - 1) * (height - 2 * margin)) / (STRING_COUNT - 1);
}
