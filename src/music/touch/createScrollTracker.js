import { anchorView, getOffsetAtX, getOverview } from '../neckGeometry';

/** The neck follows a finger on the fret numbers. Returns a function from x to the new view. */
function startNumberDrag(view, startX) {
  const grabbedOffset = getOffsetAtX(view, startX);
  return (x) => anchorView(view, grabbedOffset, x);
}

/** The frame follows a finger on the neck strip. A touch outside the frame centers it there. */
function startStripDrag(view, startX) {
  const overview = getOverview(view);
  const distanceToCenter = getOffsetAtX(view, view.width / 2) - getOffsetAtX(overview, startX);
  const isInsideFrame = Math.abs(distanceToCenter) <= 0.5 / view.zoom;
  const grabDistance = isInsideFrame ? distanceToCenter : 0;
  return (x) => anchorView(view, getOffsetAtX(overview, x) + grabDistance, view.width / 2);
}

/** Scrolls from the band below the strings, whose top `numberRowHeight` points are fret numbers. */
export function createScrollTracker({ getView, numberRowHeight, onViewChange }) {
  let drag = null;

  return {
    startTouch({ id, x, y }) {
      const view = getView();
      const startDrag = y < view.height + numberRowHeight ? startNumberDrag : startStripDrag;
      drag = { id, getViewAtX: startDrag(view, x) };
      onViewChange(drag.getViewAtX(x));
    },
    moveTouch({ id, x }) {
      if (drag?.id === id) onViewChange(drag.getViewAtX(x));
    },
    endTouch(id) {
      if (drag?.id === id) drag = null;
    },
    cancelTouches() {
      drag = null;
    },
  };
}
