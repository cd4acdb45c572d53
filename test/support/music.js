import fc from 'fast-check';
import { CHORD_TYPES } from '../../src/constants/chordTypes';
import { SCALES } from '../../src/constants/scales';
import { TUNINGS } from '../../src/constants/tunings';
import { getById } from '../../src/utils/collections';

export const ROOTS = {
  C: 0,
  'C#': 1,
  D: 2,
  Eb: 3,
  E: 4,
  F: 5,
  'F#': 6,
  G: 7,
  Ab: 8,
  A: 9,
  Bb: 10,
  B: 11,
};
export const STANDARD_NOTES = [40, 45, 50, 55, 59, 64];
export const STANDARD_SETUP = { openNotes: STANDARD_NOTES, transpose: 0 };

export const getScale = (id) => getById(SCALES, id);
export const getChordType = (id) => getById(CHORD_TYPES, id);
export const getOpenNotes = (id) => getById(TUNINGS, id).openNotes;

export const arbitrarySetup = fc.record({
  openNotes: fc.tuple(
    ...STANDARD_NOTES.map((note) => fc.integer({ min: note - 12, max: note + 12 }))
  ),
  transpose: fc.integer({ min: -12, max: 12 }),
});
