import { DEFAULT_VELOCITY } from '../../constants/guitar';
import { listSteps } from '../../utils/math';
import { getFretAtX, getStringAtY, getStringY } from '../neckGeometry';
import { getSwipeVelocity, isHorizontalMove, trackFret, trackString } from './movement';

/**
 * Turns touch points on the strings into plucks, slides, strums, hammer-ons and pull-offs.
 *
 * @param getView Returns the current NeckView.
 * @param onNote Receives { string, fret, velocity, legato }.
 * @param onStringRelease Receives a string number when the finger that sounded it lifts.
 */
export function createStringTracker({ getView, onNote, onStringRelease }) {
  /** Touch id => { point, string, fret, isFretting } */
  const fingers = new Map();
  /** String number => the finger whose note is the string's voice. */
  const voiceOwners = new Map();

  /** The other finger that frets `string` highest, if any. */
  function findHolder(string, excludedFinger) {
    return [...fingers.values()]
      .filter((other) => other !== excludedFinger && other.isFretting && other.string === string)
      .sort((a, b) => b.fret - a.fret)[0];
  }

  function playFinger(finger, { legato, velocity = DEFAULT_VELOCITY }) {
    voiceOwners.set(finger.string, finger);
    onNote({ string: finger.string, fret: finger.fret, velocity, legato });
  }

  /** Hands the string's voice back to a finger that still holds it. */
  function leaveString(finger) {
    const holder = findHolder(finger.string, finger);
    if (!holder || voiceOwners.get(finger.string) !== finger) return;
    if (holder.fret === finger.fret) voiceOwners.set(holder.string, holder);
    else playFinger(holder, { legato: true });
  }

  function strumTo(finger, lastString, from, to) {
    const view = getView();
    const velocity = getSwipeVelocity(from, to);
    leaveString(finger);
    for (const string of listSteps(finger.string, lastString)) {
      const progress = Math.min(1, (getStringY(view.height, string) - from.y) / (to.y - from.y));
      const holder = findHolder(string, finger);
      finger.string = string;
      finger.fret = trackFret(view, finger.fret, from.x + progress * (to.x - from.x));
      finger.isFretting = !holder;
      playFinger(holder ?? finger, { legato: false, velocity });
    }
  }

  function slideTo(finger, lastFret) {
    for (const fret of listSteps(finger.fret, lastFret)) {
      finger.fret = fret;
      if (voiceOwners.get(finger.string) === finger) playFinger(finger, { legato: true });
    }
  }

  /** Removes a finger without a pull-off. Returns the strings that it was sounding. */
  function removeTouch(id) {
    const finger = fingers.get(id);
    const strings = [...voiceOwners.keys()].filter((string) => voiceOwners.get(string) === finger);
    strings.forEach((string) => voiceOwners.delete(string));
    fingers.delete(id);
    return strings;
  }

  return {
    startTouch(point) {
      const view = getView();
      const string = getStringAtY(view.height, point.y);
      const finger = { point, string, fret: getFretAtX(view, point.x), isFretting: true };
      const holder = findHolder(string, finger);
      fingers.set(point.id, finger);
      playFinger(finger, { legato: holder !== undefined && finger.fret > holder.fret });
    },

    moveTouch(point) {
      const finger = fingers.get(point.id);
      if (!finger) return;
      const view = getView();
      const previous = finger.point;
      const string = trackString(view, finger.string, point.y);
      const isOverStrings = point.y >= 0 && point.y <= view.height;
      finger.point = point;
      if (string !== finger.string) {
        strumTo(finger, string, previous, point);
      } else if (isOverStrings && isHorizontalMove(previous, point)) {
        slideTo(finger, trackFret(view, finger.fret, point.x));
      }
    },

    endTouch(id) {
      const finger = fingers.get(id);
      if (!finger) return;
      leaveString(finger);
      removeTouch(id).forEach((string) => onStringRelease(string));
    },

    removeTouch,

    cancelTouches() {
      fingers.clear();
      voiceOwners.clear();
    },

    listHeldCells: () =>
      [...fingers.values()]
        .filter((finger) => finger.isFretting)
        .map(({ string, fret }) => ({ string, fret })),
  };
}
