import { listSteps } from '../../utils/math';
import { getStringAtY } from '../neckGeometry';
import { getSwipeVelocity, trackString } from './movement';

/** A tapping finger drifts by less than this many points. */
const MIN_SWIPE_DISTANCE = 8;
// A tap and a swipe start alike. Strumming on touch-down would add bass strings to every upstroke.
export const TAP_TIMEOUT_MS = 80;

/**
 * Tracks touches on the strum zone. `onTap` fires when a finger lifts or rests for TAP_TIMEOUT_MS.
 * `onStringCross` receives (string, velocity) for each string that a swipe crosses.
 */
export function createStrumTracker({ getView, onTap, onStringCross }) {
  /** Touch id => { point, string, isUndecided, tapTimer } */
  const fingers = new Map();

  function markDecided(finger) {
    finger.isUndecided = false;
    clearTimeout(finger.tapTimer);
  }

  function resolveAsTap(finger) {
    markDecided(finger);
    onTap();
  }

  return {
    startTouch(point) {
      const finger = { point, string: getStringAtY(getView().height, point.y), isUndecided: true };
      finger.tapTimer = setTimeout(() => resolveAsTap(finger), TAP_TIMEOUT_MS);
      fingers.set(point.id, finger);
    },

    moveTouch(point) {
      const finger = fingers.get(point.id);
      if (!finger || Math.abs(point.y - finger.point.y) < MIN_SWIPE_DISTANCE) return;
      const velocity = getSwipeVelocity(finger.point, point);
      if (finger.isUndecided) {
        markDecided(finger);
        onStringCross(finger.string, velocity);
      }
      const lastString = trackString(getView(), finger.string, point.y);
      listSteps(finger.string, lastString).forEach((string) => onStringCross(string, velocity));
      finger.string = lastString;
      finger.point = point;
    },

    endTouch(id) {
      const finger = fingers.get(id);
      if (finger?.isUndecided) resolveAsTap(finger);
      fingers.delete(id);
    },

    cancelTouches() {
      fingers.forEach(markDecided);
      fingers.clear();
    },
  };
}
