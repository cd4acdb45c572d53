import { anchorView, getOffsetAtX } from '../neckGeometry';
import { getDistance, isHorizontalMove } from './movement';

/** Smaller steps, in points, are the jitter of a resting finger. */
const MIN_STEP = 2;
const MIN_STROKE_LENGTH = 8;
/** A finger that has not moved for this long is at rest, and its next move starts a new stroke. */
const STROKE_TIMEOUT_MS = 250;

const getMidpointX = (a, b) => (a.x + b.x) / 2;
const getDirection = (from, to) => Math.sign(to.x - from.x);

/** A stroke is one uninterrupted movement in one direction: { start, end } touch points. */
function extendStroke(stroke, point) {
  if (getDistance(stroke.end, point) < MIN_STEP) return stroke;
  const isContinued =
    point.timeMs - stroke.end.timeMs <= STROKE_TIMEOUT_MS &&
    getDirection(stroke.end, point) === getDirection(stroke.start, stroke.end);
  return { start: isContinued ? stroke.start : stroke.end, end: point };
}

/** 1 or -1 for a finger that is moving along the neck at `timeMs`, otherwise 0. */
function getStrokeDirection({ start, end }, timeMs) {
  const isMoving =
    timeMs - end.timeMs <= STROKE_TIMEOUT_MS &&
    Math.abs(end.x - start.x) >= MIN_STROKE_LENGTH &&
    isHorizontalMove(start, end);
  return isMoving ? getDirection(start, end) : 0;
}

/**
 * Detects two fingers that move in opposite directions along the neck, then zooms about their
 * midpoint. `onPinchStart` receives both touch ids and `onViewChange` each new NeckView.
 */
export function createPinchTracker({ getView, onPinchStart, onViewChange }) {
  /** Touch id => { point, stroke } */
  const fingers = new Map();
  let pinch = null;

  function detectPinch(finger) {
    const { timeMs } = finger.point;
    const direction = getStrokeDirection(finger.stroke, timeMs);
    if (direction === 0) return;
    const partner = [...fingers.values()].find(
      (other) => getStrokeDirection(other.stroke, timeMs) === -direction
    );
    if (!partner) return;
    const view = getView();
    pinch = {
      ids: [finger.point.id, partner.point.id],
      anchorOffset: getOffsetAtX(view, getMidpointX(finger.stroke.start, partner.stroke.start)),
      zoomPerPoint: view.zoom / Math.max(1, getDistance(finger.stroke.start, partner.stroke.start)),
    };
    onPinchStart(pinch.ids);
  }

  function updateView() {
    const [a, b] = pinch.ids.map((id) => fingers.get(id).point);
    const zoom = pinch.zoomPerPoint * getDistance(a, b);
    onViewChange(anchorView(getView(), pinch.anchorOffset, getMidpointX(a, b), zoom));
  }

  return {
    startTouch(point) {
      fingers.set(point.id, { point, stroke: { start: point, end: point } });
    },

    moveTouch(point) {
      const finger = fingers.get(point.id);
      if (!finger) return;
      finger.point = point;
      finger.stroke = extendStroke(finger.stroke, point);
      if (!pinch) detectPinch(finger);
      if (pinch?.ids.includes(point.id)) updateView();
    },

    endTouch(id) {
      fingers.delete(id);
      if (pinch?.ids.includes(id)) pinch = null;
    },

    cancelTouches() {
      fingers.clear();
      pinch = null;
    },
  };
}
