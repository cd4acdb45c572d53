import { parseFormula } from '../music/degrees';

const FREE_SCALES = {
  major: '1 2 3 4 5 6 7',
  'natural-minor': '1 2 b3 4 5 b6 b7',
  'major-pentatonic': '1 2 3 5 6',
  'minor-pentatonic': '1 b3 4 5 b7',
  blues: '1 b3 4 b5 5 b7',
  'major-blues': '1 2 b3 3 5 6',
  dorian: '1 2 b3 4 5 6 b7',
  phrygian: '1 b2 b3 4 5 b6 b7',
  lydian: '1 2 3 #4 5 6 7',
  mixolydian: '1 2 3 4 5 6 b7',
  locrian: '1 b2 b3 4 b5 b6 b7',
  'harmonic-minor': '1 2 b3 4 5 b6 7',
  'melodic-minor': '1 2 b3 4 5 6 7',
  'phrygian-dominant': '1 b2 3 4 5 b6 b7',
};

const VIP_SCALES = {
  'whole-tone': '1 2 3 #4 #5 b7',
  'diminished-whole-half': '1 2 b3 4 b5 b6 6 7',
  'diminished-half-whole': '1 b2 b3 3 #4 5 6 b7',
  'dorian-flat-2': '1 b2 b3 4 5 6 b7',
  'lydian-augmented': '1 2 3 #4 #5 6 7',
  'lydian-dominant': '1 2 3 #4 5 6 b7',
  'mixolydian-flat-6': '1 2 3 4 5 b6 b7',
  'locrian-natural-2': '1 2 b3 4 b5 b6 b7',
  altered: '1 b2 b3 b4 b5 b6 b7',
  'bebop-dominant': '1 2 3 4 5 6 b7 7',
  'bebop-major': '1 2 3 4 5 b6 6 7',
  'harmonic-major': '1 2 3 4 5 b6 7',
  'double-harmonic': '1 b2 3 4 5 b6 7',
  'hungarian-minor': '1 2 b3 #4 5 b6 7',
  'neapolitan-minor': '1 b2 b3 4 5 b6 7',
  'dorian-sharp-4': '1 2 b3 #4 5 6 b7',
  hirajoshi: '1 2 b3 5 b6',
  insen: '1 b2 4 5 b7',
};

/** The interval that a blues scale adds to its pentatonic boxes. */
const BLUE_NOTE_INTERVALS = { blues: 6, 'major-blues': 3 };

export const SCALES = Object.entries({ ...FREE_SCALES, ...VIP_SCALES }).map(([id, formula]) => ({
  id,
  ...parseFormula(formula),
  blueNoteInterval: BLUE_NOTE_INTERVALS[id],
  vipOnly: id in VIP_SCALES,
}));

export const DEFAULT_SCALE_ID = 'minor-pentatonic';
