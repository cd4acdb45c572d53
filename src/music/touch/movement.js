import { MAX_VELOCITY } from '../../constants/guitar';
import { clamp } from '../../utils/math';
import { getFretAtX, getStringAtY } from '../neckGeometry';

/** @typedef {{ id: number, x: number, y: number, timeMs: number }} TouchPoint */

/** How far, in points, a finger must pass a wire or a row boundary to leave its note. */
const DEAD_ZONE = 4;
const MIN_SWIPE_VELOCITY = 60;
/** In points per millisecond. */
const MAX_VELOCITY_SPEED = 2;

export function trackFret(view, currentFret, x) {
  const visibleX = clamp(x, 0, view.width);
  const isInDeadZone =
    getFretAtX(view, visibleX - DEAD_ZONE) === currentFret ||
    getFretAtX(view, visibleX + DEAD_ZONE) === currentFret;
  return isInDeadZone ? currentFret : getFretAtX(view, visibleX);
}

export function trackString({ height }, currentString, y) {
  const isInDeadZone =
    getStringAtY(height, y - DEAD_ZONE) === currentString ||
    getStringAtY(height, y + DEAD_ZONE) === currentString;
  return isInDeadZone ? currentString : getStringAtY(height, y);
}

/** The MIDI velocity of a swipe between two touch points: faster is louder. */
export function getSwipeVelocity(from, to) {
  const speed = Math.abs(to.y - from.y) / Math.max(1, to.timeMs - from.timeMs);
  const intensity = Math.min(1, speed / MAX_VELOCITY_SPEED);
  return Math.round(MIN_SWIPE_VELOCITY + intensity * (MAX_VELOCITY - MIN_SWIPE_VELOCITY));
}

export const isHorizontalMove = (from, to) => Math.abs(to.x - from.x) > Math.abs(to.y - from.y);

export const getDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
