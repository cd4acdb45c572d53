import { note } from '@tonaljs/pitch-note';
import { STRINGS } from '../../constants/guitar';

/**
 * A shape has `frets` and `fingers`, both from string 6 to string 1. Fingers run from 1 (index) to
 * 4, with 0 on open and muted strings.
 */
export const MUTED = -1;
export const FINGERS = [1, 2, 3, 4];
/** The fretted notes of a playable shape lie within this many frets. */
export const MAX_FRET_SPAN = 4;

/** parseShape('C x32010 x32010') => { root: 0, frets: [-1, 3, 2, 0, 1, 0], fingers: [0, 3, ...] } */
export function parseShape(text) {
  const [rootName, frets, fingers] = text.split(' ');
  return {
    root: note(rootName).chroma,
    frets: Array.from(frets, (fret) => (fret === 'x' ? MUTED : Number(fret))),
    fingers: Array.from(fingers, (finger) => (finger === 'x' ? 0 : Number(finger))),
  };
}

/** The lowest fret under a finger, or 0 for a shape of open strings. */
export function getHandPosition(frets) {
  const frettedNotes = frets.filter((fret) => fret > 0);
  return frettedNotes.length > 0 ? Math.min(...frettedNotes) : 0;
}

/** Whether `frets` is `otherFrets` with some strings muted. */
export const isSubsetShape = (frets, otherFrets) =>
  frets.every((fret, index) => fret === MUTED || fret === otherFrets[index]);

/** The sounding strings as { string, fret, finger }, from string 6 to string 1. */
export const listShapeCells = ({ frets, fingers }) =>
  STRINGS.map((string, index) => ({ string, fret: frets[index], finger: fingers[index] })).filter(
    (cell) => cell.fret !== MUTED
  );

/** One { fret, firstString, lastString } for each finger that holds several strings. */
export function listBarres(shape) {
  return FINGERS.map((finger) => listShapeCells(shape).filter((cell) => cell.finger === finger))
    .filter((cells) => cells.length > 1)
    .map((cells) => ({
      fret: cells[0].fret,
      firstString: cells.at(-1).string,
      lastString: cells[0].string,
    }));
}
