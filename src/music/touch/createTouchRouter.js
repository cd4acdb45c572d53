import { clamp } from '../../utils/math';
import { anchorView, getOffsetAtX } from '../neckGeometry';
import { createPinchTracker } from './createPinchTracker';
import { createScrollTracker } from './createScrollTracker';
import { createStringTracker } from './createStringTracker';
import { createStrumTracker } from './createStrumTracker';

const ZOOM_PER_WHEEL_PIXEL = 0.008;
/** A mouse wheel's notch is about 100 pixels, which would overshoot where a trackpad does not. */
const MAX_WHEEL_ZOOM_PIXELS = 25;

/**
 * Routes each touch by where it starts: the strings, the strum zone beside them, or the scroll band
 * below them. Android sends every finger to the view that the first finger hit, so the three share
 * one touch surface. Coordinates are relative to the top left corner of the strings.
 */
export function createTouchRouter({ getView, isViewLocked, numberRowHeight, listener }) {
  const { onNote, onStringRelease, onViewChange } = listener;
  const strings = createStringTracker({ getView, onNote, onStringRelease });
  const scroll = createScrollTracker({ getView, numberRowHeight, onViewChange });
  const strum = createStrumTracker({
    getView,
    onTap: listener.onChordTap,
    onStringCross: listener.onChordString,
  });
  const pinch = createPinchTracker({
    getView,
    onViewChange,
    onPinchStart(ids) {
      const soundingStrings = ids.flatMap((id) => strings.removeTouch(id));
      soundingStrings.forEach((string) => listener.onStringDamp(string));
    },
  });
  // The pinch tracker is first, so that a move which starts a pinch does not also slide.
  const trackers = [pinch, strings, strum, scroll];

  const reportHeldCells = () => listener.onHeldCellsChange(strings.listHeldCells());

  function startNeckTouch(point) {
    if (point.y <= getView().height) {
      strings.startTouch(point);
      if (!isViewLocked()) pinch.startTouch(point);
      reportHeldCells();
    } else if (!isViewLocked()) {
      scroll.startTouch(point);
    }
  }

  function startStrumZoneTouch(point) {
    // No swipe starts on the chord title below the sound hole, so it strums at once.
    if (point.y > getView().height) listener.onChordTap();
    else strum.startTouch(point);
  }

  return {
    startTouch(point) {
      if (point.x >= 0 && point.x <= getView().width) startNeckTouch(point);
      else startStrumZoneTouch(point);
    },
    moveTouch(point) {
      trackers.forEach((tracker) => tracker.moveTouch(point));
      reportHeldCells();
    },
    endTouch(id) {
      trackers.forEach((tracker) => tracker.endTouch(id));
      reportHeldCells();
    },
    cancelTouches() {
      trackers.forEach((tracker) => tracker.cancelTouches());
      reportHeldCells();
      listener.onCancel();
    },
    scrollByWheel(pixels) {
      const view = getView();
      if (!isViewLocked()) onViewChange(anchorView(view, getOffsetAtX(view, pixels), 0));
    },
    zoomByWheel(x, pixels) {
      const view = getView();
      const limitedPixels = clamp(pixels, -MAX_WHEEL_ZOOM_PIXELS, MAX_WHEEL_ZOOM_PIXELS);
      const zoom = view.zoom * Math.exp(-limitedPixels * ZOOM_PER_WHEEL_PIXEL);
      if (!isViewLocked()) onViewChange(anchorView(view, getOffsetAtX(view, x), x, zoom));
    },
  };
}
