import fc from 'fast-check';
import { SCALES } from '../../../src/constants/scales';
import { getFretRange, getMidi } from '../../../src/music/notes';
import { createScaleRun, listPositions } from '../../../src/music/positions';
import { createRange } from '../../../src/utils/math';
import { arbitrarySetup, getOpenNotes, getScale, ROOTS, STANDARD_SETUP } from '../../support/music';

/** The frets of each string, from string 6 to string 1. */
const formatPosition = (cells) =>
  [6, 5, 4, 3, 2, 1]
    .map((string) => cells.filter((cell) => cell.string === string).map((cell) => cell.fret))
    .map((frets) => frets.sort((a, b) => a - b).join())
    .join(' ');

const listBoxes = (setup) => listPositions(setup, ROOTS.A, getScale('minor-pentatonic'));

test('A minor pentatonic has the five textbook boxes', () => {
  expect(listBoxes(STANDARD_SETUP).map(formatPosition)).toEqual([
    '5,8 5,7 5,7 5,7 5,8 5,8',
    '8,10 7,10 7,10 7,9 8,10 8,10',
    '10,12 10,12 10,12 9,12 10,13 10,12',
    '12,15 12,15 12,14 12,14 13,15 12,15',
    '15,17 15,17 14,17 14,17 15,17 15,17',
  ]);
});

test('a blues box adds the flat fifth to the pentatonic box', () => {
  const [box] = listPositions(STANDARD_SETUP, ROOTS.A, getScale('blues'));
  expect(formatPosition(box)).toBe('5,8 5,6,7 5,7 5,7,8 5,8 5,8');
});

test('G major starts with the textbook three-notes-per-string pattern', () => {
  const [pattern] = listPositions(STANDARD_SETUP, ROOTS.G, getScale('major'));
  expect(formatPosition(pattern)).toBe('3,5,7 3,5,7 4,5,7 4,5,7 5,7,8 5,7,8');
});

test('in standard tuning every seven-note scale has seven patterns of 18 notes on every root', () => {
  for (const scale of SCALES.filter(({ intervals }) => intervals.length === 7)) {
    for (const root of Object.values(ROOTS)) {
      const noteCounts = listPositions(STANDARD_SETUP, root, scale).map((cells) => cells.length);
      expect(noteCounts).toEqual(Array(7).fill(18));
    }
  }
});

test('at +2 the first box moves to fret 3', () => {
  const [box] = listBoxes({ ...STANDARD_SETUP, transpose: 2 });
  expect(getFretRange(box)).toEqual({ minFret: 3, maxFret: 6 });
});

test('in drop D the notes of string 6 move up two frets', () => {
  const [box] = listBoxes({ openNotes: getOpenNotes('drop-d'), transpose: 0 });
  expect(formatPosition(box)).toBe('7,10 5,7 5,7 5,7 5,8 5,8');
});

test('in any tuning a position holds only scale notes that are on the neck', () => {
  const property = fc.property(
    arbitrarySetup,
    fc.nat(11),
    fc.constantFrom(...SCALES),
    (setup, root, scale) => {
      const isValidCell = (cell) =>
        cell.fret >= 0 &&
        cell.fret <= 19 &&
        cell.midi === getMidi(setup, cell) &&
        scale.intervals.includes((cell.midi - root) % 12);
      return listPositions(setup, root, scale).every(
        (cells) => cells.length >= 6 && cells.every(isValidCell)
      );
    }
  );
  fc.assert(property, { numRuns: 300 });
});

test.each(['drop-d', 'dadgad', 'open-c'])('no position skips a scale note in %s', (tuningId) => {
  const setup = { openNotes: getOpenNotes(tuningId), transpose: 0 };
  for (const scale of SCALES) {
    for (const cells of listPositions(setup, ROOTS.C, scale)) {
      const midis = cells.map((cell) => cell.midi);
      const expected = createRange(Math.min(...midis), Math.max(...midis)).filter((midi) =>
        scale.intervals.includes(midi % 12)
      );
      expect(new Set(midis)).toEqual(new Set(expected));
    }
  }
});

test('a scale run goes from root to root and back', () => {
  const run = createScaleRun(listBoxes(STANDARD_SETUP)[0], ROOTS.A).map((cell) => cell.midi);
  expect(run.join(' ')).toBe('45 48 50 52 55 57 60 62 64 67 69 67 64 62 60 57 55 52 50 48 45');
});
