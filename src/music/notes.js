import { FRETS, STRING_COUNT, STRINGS } from '../constants/guitar';
import { modulo } from '../utils/math';

/** @typedef {{ openNotes: number[], transpose: number }} Setup The tuning and transposition in use. */

export const getPitchClass = (midi) => modulo(midi, 12);

/** In standard tuning, { string: 6, fret: 5 } => 45. Returns null outside MIDI 0-127. */
export function getMidi({ openNotes, transpose }, { string, fret }) {
  const midi = openNotes[STRING_COUNT - string] + fret + transpose;
  return midi >= 0 && midi <= 127 ? midi : null;
}

/** Every cell that can sound, as { string, fret, midi }, from string 6 fret 0 upwards. */
export function listCells(setup) {
  return STRINGS.flatMap((string) =>
    FRETS.map((fret) => ({ string, fret, midi: getMidi(setup, { string, fret }) }))
  ).filter((cell) => cell.midi !== null);
}

export const isSameCell = (a, b) => a.string === b.string && a.fret === b.fret;

export function getFretRange(cells) {
  const frets = cells.map((cell) => cell.fret);
  return { minFret: Math.min(...frets), maxFret: Math.max(...frets) };
}
