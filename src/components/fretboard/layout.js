import { MAX_FRET, STRING_COUNT } from '../../constants/guitar';
import { getFretWidth } from '../../music/neckGeometry';
import { clamp } from '../../utils/math';

/** The fret numbers and the neck strip share one band below the strings. */
export const NUMBER_ROW_HEIGHT = 17;
const BAND_HEIGHT = 40;
const MIN_BAND_HEIGHT = 32;
const MIN_NECK_HEIGHT = STRING_COUNT * 40;
const MAX_NECK_HEIGHT = STRING_COUNT * 76;
export const MIN_FRETBOARD_HEIGHT = MIN_NECK_HEIGHT + NUMBER_ROW_HEIGHT;
export const MAX_FRETBOARD_HEIGHT = MAX_NECK_HEIGHT + BAND_HEIGHT;

/** Divides the available size. On a short screen the band gives way before the strings do. */
export function computeLayout({ width, height }, { hasStrumZone, hasStrip, leftHanded }) {
  const strumZoneWidth = hasStrumZone ? Math.round(clamp(width * 0.19, 92, 220)) : 0;
  const bandHeight = hasStrip
    ? clamp(height - MIN_NECK_HEIGHT, MIN_BAND_HEIGHT, BAND_HEIGHT)
    : NUMBER_ROW_HEIGHT;
  return {
    strumZoneWidth,
    bandHeight,
    neckLeft: leftHanded ? strumZoneWidth : 0,
    neckWidth: width - strumZoneWidth,
    neckHeight: height - bandHeight,
  };
}

/** The largest even diameter that fits both a string row and the narrowest fret. */
export function getMarkerSize(view) {
  const size = Math.min((0.76 * view.height) / STRING_COUNT, getFretWidth(view, MAX_FRET) - 2);
  return 2 * Math.floor(clamp(size, 14, 46) / 2);
}
