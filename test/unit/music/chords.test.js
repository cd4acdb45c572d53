import fc from 'fast-check';
import { CHORD_TYPES } from '../../../src/constants/chordTypes';
import { TUNINGS } from '../../../src/constants/tunings';
import { assignFingers } from '../../../src/music/chords/fingering';
import { addRecentChord } from '../../../src/music/chords/recentChords';
import { listBarres } from '../../../src/music/chords/shapes';
import { listVoicings } from '../../../src/music/chords/voicings';
import { CHORD_TONES, listFingeringErrors, listNoteErrors } from '../../support/checkChordShape';
import {
  arbitrarySetup,
  getChordType,
  getOpenNotes,
  ROOTS,
  STANDARD_NOTES,
} from '../../support/music';

const listShapes = (root, chordTypeId, tuningId = 'standard') =>
  listVoicings(ROOTS[root], getChordType(chordTypeId), getOpenNotes(tuningId));

/** 'frets fingers', with x for muted strings. */
const formatShape = ({ frets, fingers }) =>
  [frets, fingers]
    .map((values) => values.map((value, index) => (frets[index] === -1 ? 'x' : value)).join(''))
    .join(' ');

/** A transposition moves every string and the root alike. */
function listShapeErrors(root, chordType, { openNotes, transpose }) {
  const sounding = {
    openNotes: openNotes.map((note) => note + transpose),
    root: root + transpose,
    chordTypeId: chordType.id,
  };
  return listVoicings(root, chordType, openNotes).flatMap((shape) =>
    [...listNoteErrors(shape.frets, sounding), ...listFingeringErrors(shape)].map(
      (error) => `${root} ${chordType.id} [${shape.frets}] [${shape.fingers}]: ${error}`
    )
  );
}

test('the independent check knows all 26 chord types', () => {
  expect(CHORD_TYPES.map(({ id }) => id).sort()).toEqual(Object.keys(CHORD_TONES).sort());
  expect(CHORD_TYPES).toHaveLength(26);
});

test('the independent check rejects a C9 without its third', () => {
  const chord = { openNotes: STANDARD_NOTES, root: 0, chordTypeId: '9' };
  expect(listNoteErrors([8, 10, 8, 7, 8, 10], chord)).toEqual(['missing 4']);
  expect(listNoteErrors([-1, 3, 2, 3, 3, 3], chord)).toEqual([]);
});

test.each(TUNINGS)('every shape of every chord is right and playable in $id', ({ openNotes }) => {
  const errors = CHORD_TYPES.flatMap((chordType) =>
    Object.values(ROOTS).flatMap((root) =>
      listShapeErrors(root, chordType, { openNotes, transpose: 0 })
    )
  );
  expect(errors).toEqual([]);
});

test('every shape is right and playable in custom tunings and transpositions', () => {
  const property = fc.property(
    fc.nat(11),
    fc.constantFrom(...CHORD_TYPES),
    arbitrarySetup,
    (root, chordType, setup) => {
      expect(listShapeErrors(root, chordType, setup)).toEqual([]);
    }
  );
  fc.assert(property, { numRuns: 200 });
});

test('every chord has at least two distinct voicings in standard tuning', () => {
  for (const { id } of CHORD_TYPES) {
    for (const root of Object.keys(ROOTS)) {
      expect(new Set(listShapes(root, id).map(formatShape)).size).toBeGreaterThanOrEqual(2);
    }
  }
});

test.each([
  ['C', 'major', 'x32010 x32010'],
  ['A', 'major', 'x02220 x01230'],
  ['G', 'major', '320003 210003'],
  ['E', 'major', '022100 023100'],
  ['D', 'major', 'xx0232 xx0132'],
  ['F', 'major', '133211 134211'],
  ['A', 'minor', 'x02210 x02310'],
  ['E', 'minor', '022000 023000'],
  ['D', 'minor', 'xx0231 xx0231'],
  ['B', 'minor', 'x24432 x13421'],
  ['A', '7', 'x02020 x02030'],
  ['B', '7', 'x21202 x21304'],
  ['D', '7', 'xx0212 xx0213'],
  ['E', '7', '020100 020100'],
  ['G', '7', '320001 320001'],
  ['C', '9', 'x32333 x21333'],
  ['C#', 'sus4', 'x46674 x12341'],
])('the first shape of %s %s is %s', (root, chordTypeId, expected) => {
  expect(formatShape(listShapes(root, chordTypeId)[0])).toBe(expected);
});

test('D7 at fret 5 has one barre and separate fingers at fret 7', () => {
  const shape = listShapes('D', '7').find((candidate) =>
    formatShape(candidate).startsWith('x57575')
  );
  expect(listBarres(shape)).toEqual([{ fret: 5, firstString: 1, lastString: 5 }]);
});

test.each([
  [[-1, 4, 6, 6, 7, 4], 'x46674 x12341'],
  [[-1, 5, 7, 5, 7, 5], 'x57575 x13141'],
  [[-1, 3, 2, 0, 1, 0], 'x32010 x32010'],
  [[5, 5, 5, 5, 5, 5], '555555 111111'],
])('computed fingers for %j are the usual %s', (frets, expected) => {
  expect(formatShape({ frets, fingers: assignFingers(frets) })).toBe(expected);
});

test('a shape that needs five fingers has no fingering', () => {
  expect(assignFingers([2, 0, 2, 1, 3, 4])).toBeNull();
});

test('every E minor in open E has a G', () => {
  const openNotes = getOpenNotes('open-e');
  const hasG = ({ frets }) =>
    frets.some((fret, index) => fret >= 0 && (openNotes[index] + fret) % 12 === ROOTS.G);
  expect(new Set(listShapes('E', 'minor', 'open-e').map(hasG))).toEqual(new Set([true]));
});

test.each([
  ['G', 'major', 'open-g', 'x00000 x00000'],
  ['D', 'major', 'drop-d', '000232 000132'],
  ['Eb', 'major', 'half-step-down', '022100 023100'],
  ['C', 'minor', 'half-step-down', 'x46654 x13421'],
  ['F', '5', 'drop-d', '333xxx 111xxx'],
  ['C', '5', 'drop-d', 'x355xx x134xx'],
  ['D', 'sus4', 'dadgad', '000000 000000'],
])('the first shape of %s %s in %s is %s', (root, chordTypeId, tuningId, expected) => {
  expect(formatShape(listShapes(root, chordTypeId, tuningId)[0])).toBe(expected);
});

test('no shape fits when every string is an E', () => {
  expect(listVoicings(ROOTS.C, getChordType('major'), [40, 40, 52, 52, 64, 64])).toEqual([]);
});

test('recent chords keep their order and drop the oldest', () => {
  const chords = [0, 7, 9, 0, 5, 2].map((root) => ({ root, chordTypeId: 'major' }));
  expect(chords.reduce(addRecentChord, []).map(({ root }) => root)).toEqual([7, 9, 5, 2]);
});
