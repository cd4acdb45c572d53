import { parseShape } from '../music/chords/shapes';
import { parseFormula } from '../music/degrees';
import { CHORD_SHAPES } from './chordShapes';

// [id, suffix of the chord symbol, formula]
const FREE_CHORDS = [
  ['major', '', '1 3 5'],
  ['minor', 'm', '1 b3 5'],
  ['5', '5', '1 5'],
  ['7', '7', '1 3 5 b7'],
  ['maj7', 'maj7', '1 3 5 7'],
  ['m7', 'm7', '1 b3 5 b7'],
  ['sus2', 'sus2', '1 2 5'],
  ['sus4', 'sus4', '1 4 5'],
  ['dim', 'dim', '1 b3 b5'],
  ['aug', 'aug', '1 3 #5'],
  ['6', '6', '1 3 5 6'],
  ['add9', 'add9', '1 3 5 9'],
];

const VIP_CHORDS = [
  ['m6', 'm6', '1 b3 5 6'],
  ['dim7', 'dim7', '1 b3 b5 bb7'],
  ['m7b5', 'm7♭5', '1 b3 b5 b7'],
  ['mmaj7', 'm(maj7)', '1 b3 5 7'],
  ['7sus4', '7sus4', '1 4 5 b7'],
  ['9', '9', '1 3 5 b7 9'],
  ['maj9', 'maj9', '1 3 5 7 9'],
  ['m9', 'm9', '1 b3 5 b7 9'],
  ['69', '6/9', '1 3 5 6 9'],
  ['7b9', '7♭9', '1 3 5 b7 b9'],
  ['7sharp9', '7♯9', '1 3 5 b7 #9'],
  ['7sharp5', '7♯5', '1 3 #5 b7'],
  ['m11', 'm11', '1 b3 5 b7 9 11'],
  ['13', '13', '1 3 5 b7 9 13'],
];

const defineChordType = ([id, suffix, formula], vipOnly) => ({
  id,
  suffix,
  ...parseFormula(formula),
  shapes: CHORD_SHAPES[id].map(parseShape),
  vipOnly,
});

export const CHORD_TYPES = [
  ...FREE_CHORDS.map((row) => defineChordType(row, false)),
  ...VIP_CHORDS.map((row) => defineChordType(row, true)),
];

export const DEFAULT_CHORD_TYPE_ID = 'major';
