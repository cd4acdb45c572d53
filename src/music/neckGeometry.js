import { FRETS, MAX_FRET, MAX_ZOOM, MIN_ZOOM, STRING_COUNT } from '../constants/guitar';
import { clamp } from '../utils/math';

/**
 * The one mapping between the neck and the screen, for drawing and for touch.
 * An offset is a fraction of the whole neck: 0 is the headstock end and 1 is wire 19.
 *
 * @typedef {object} NeckView
 * @property {number} width Visible width in points.
 * @property {number} height Height of the six string rows in points.
 * @property {number} zoom 1 fits frets 0-19.
 * @property {number} scroll The offset at the headstock edge of the view.
 * @property {boolean} leftHanded Mirrors x.
 */

// True spacing would leave fret 19 too narrow for a finger.
const LAST_FRET_RATIO = 0.75;
const OPEN_CELL_RATIO = 0.9;
const REVEAL_MARGIN = 0.02;

function computeWireOffsets() {
  const widths = FRETS.map((fret) =>
    fret === 0 ? OPEN_CELL_RATIO : LAST_FRET_RATIO ** ((fret - 1) / (MAX_FRET - 1))
  );
  const sumWidths = (lastFret) => widths.slice(0, lastFret + 1).reduce((sum, width) => sum + width);
  return FRETS.map((fret) => sumWidths(fret) / sumWidths(MAX_FRET));
}

const WIRE_OFFSETS = computeWireOffsets();

const getCellStartOffset = (fret) => (fret === 0 ? 0 : WIRE_OFFSETS[fret - 1]);
const mirrorX = (view, x) => (view.leftHanded ? view.width - x : x);

export const getOffsetX = (view, offset) =>
  mirrorX(view, (offset - view.scroll) * view.width * view.zoom);

export const getOffsetAtX = (view, x) => view.scroll + mirrorX(view, x) / (view.width * view.zoom);

/** Wire 0 is the nut. Fret n lies between wires n - 1 and n. */
export const getWireX = (view, fret) => getOffsetX(view, WIRE_OFFSETS[fret]);

export const getFretCenterX = (view, fret) =>
  getOffsetX(view, (getCellStartOffset(fret) + WIRE_OFFSETS[fret]) / 2);

export const getFretWidth = (view, fret) =>
  (WIRE_OFFSETS[fret] - getCellStartOffset(fret)) * view.width * view.zoom;

/** String 1 is on top, as in tablature. */
export const getStringY = (height, string) => ((string - 0.5) * height) / STRING_COUNT;

export const getStringAtY = (height, y) =>
  clamp(Math.floor((y * STRING_COUNT) / height) + 1, 1, STRING_COUNT);

export function getFretAtX(view, x) {
  const offset = getOffsetAtX(view, x);
  return FRETS.find((fret) => offset < WIRE_OFFSETS[fret]) ?? MAX_FRET;
}

/** The view of the whole neck at the same width, as the neck strip draws it. */
export const getOverview = (view) => ({ ...view, zoom: MIN_ZOOM, scroll: 0 });

export const clampScroll = (view) => ({
  ...view,
  scroll: clamp(view.scroll, 0, 1 - 1 / view.zoom),
});

/** Returns the view at `zoom` that puts `offset` at `x`, as far as the ends of the neck allow. */
export function anchorView(view, offset, x, zoom = view.zoom) {
  const clampedZoom = clamp(zoom, MIN_ZOOM, MAX_ZOOM);
  const scroll = offset - mirrorX(view, x) / (view.width * clampedZoom);
  return clampScroll({ ...view, zoom: clampedZoom, scroll });
}

/** Zooms about the center, except that a view which starts at the nut keeps the nut. */
export function zoomView(view, zoom) {
  const anchorX = view.scroll === 0 ? getOffsetX(view, 0) : view.width / 2;
  return anchorView(view, getOffsetAtX(view, anchorX), anchorX, zoom);
}

/** Centers a fret range unless it is already visible. Zooms out only if the range cannot fit. */
export function revealFrets(view, { minFret, maxFret }) {
  const start = getCellStartOffset(minFret);
  const end = WIRE_OFFSETS[maxFret];
  if (start >= view.scroll && end <= view.scroll + 1 / view.zoom) return view;
  const zoom = Math.min(view.zoom, 1 / (end - start + REVEAL_MARGIN));
  return anchorView(view, (start + end) / 2, view.width / 2, zoom);
}

/** The range of frets whose centers are in view. */
export function getVisibleFrets(view) {
  const frets = FRETS.filter((fret) => {
    const x = getFretCenterX(view, fret);
    return x >= 0 && x <= view.width;
  });
  return { minFret: frets[0], maxFret: frets.at(-1) };
}
