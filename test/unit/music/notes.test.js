import fc from 'fast-check';
import { SCALES } from '../../../src/constants/scales';
import { getMidi, listCells } from '../../../src/music/notes';
import { selectSample } from '../../../src/music/samples';
import { listScaleCells } from '../../../src/music/scales';
import { createRange } from '../../../src/utils/math';
import { arbitrarySetup, getOpenNotes, ROOTS, STANDARD_SETUP } from '../../support/music';

test('string 6 at fret 5 is MIDI 45', () => {
  expect(getMidi(STANDARD_SETUP, { string: 6, fret: 5 })).toBe(45);
});

test('the open strings of DADGAD run from string 6 to string 1', () => {
  const cells = listCells({ openNotes: getOpenNotes('dadgad'), transpose: 0 });
  expect(cells.filter(({ fret }) => fret === 0).map(({ midi }) => midi)).toEqual([
    38, 45, 50, 55, 57, 62,
  ]);
});

test('a cell outside MIDI 0-127 has no note', () => {
  const setup = { openNotes: [5, 45, 50, 55, 59, 125], transpose: -12 };
  expect(getMidi(setup, { string: 6, fret: 6 })).toBeNull();
  expect(getMidi(setup, { string: 1, fret: 15 })).toBeNull();
});

test('no tuning or transposition that the app allows silences a cell', () => {
  fc.assert(fc.property(arbitrarySetup, (setup) => listCells(setup).length === 120));
});

test('every reachable note is within an octave of a sample and gets its exact rate', () => {
  for (const midi of createRange(16, 107)) {
    const { sampleMidi, rate } = selectSample(midi);
    expect(Math.abs(midi - sampleMidi)).toBeLessThanOrEqual(midi >= 40 && midi <= 85 ? 1 : 6);
    expect(sampleMidi + 12 * Math.log2(rate)).toBeCloseTo(midi, 8);
  }
});

test('the catalog has 32 distinct scales, of which 14 are free', () => {
  expect(new Set(SCALES.map((scale) => scale.intervals.join())).size).toBe(32);
  expect(SCALES.filter((scale) => !scale.vipOnly)).toHaveLength(14);
});

test.each(SCALES)('highlights of $id match the formula on every root', (scale) => {
  const property = fc.property(arbitrarySetup, (setup) => {
    for (const root of Object.values(ROOTS)) {
      const expected = setup.openNotes.flatMap((openNote, index) =>
        createRange(0, 19)
          .filter((fret) =>
            scale.intervals.includes((openNote + fret + setup.transpose - root) % 12)
          )
          .map((fret) => `${6 - index}-${fret}`)
      );
      const actual = listScaleCells(setup, root, scale).map(
        (cell) => `${cell.string}-${cell.fret}`
      );
      expect(actual).toEqual(expected);
    }
  });
  fc.assert(property, { numRuns: 5 });
});
