import { MAX_FRET, STRINGS } from '../constants/guitar';
import { createRange } from '../utils/math';
import { getFretRange, getMidi, getPitchClass } from './notes';
import { listScaleCells } from './scales';

const WINDOW_FRET_COUNT = 5;
/** A pattern that an unusual tuning spreads wider than this is no hand position. */
const MAX_PATTERN_SPAN = 9;
/** By the number of notes in the scale: pentatonic boxes and three-notes-per-string patterns. */
const NOTES_PER_STRING = { 5: 2, 7: 3 };

const getOpenMidi = (setup, string) => getMidi(setup, { string, fret: 0 });

/** The first `count` pitches of a scale from `startMidi` upwards. */
function listPitches(startMidi, count, root, intervals) {
  return createRange(startMidi, startMidi + 12 * Math.ceil(count / intervals.length))
    .filter((midi) => intervals.includes(getPitchClass(midi - root)))
    .slice(0, count);
}

/** Lays consecutive scale notes over the strings, starting with `startMidi` on string 6. */
function createPattern({ setup, root, intervals }, startMidi) {
  const notesPerString = NOTES_PER_STRING[intervals.length];
  const pitches = listPitches(startMidi, notesPerString * STRINGS.length, root, intervals);
  return pitches.map((midi, index) => {
    const string = STRINGS[Math.floor(index / notesPerString)];
    return { string, fret: midi - getOpenMidi(setup, string), midi };
  });
}

function isPlayablePattern(cells) {
  const { minFret, maxFret } = getFretRange(cells);
  return minFret >= 0 && maxFret <= MAX_FRET && maxFret - minFret <= MAX_PATTERN_SPAN;
}

function findPattern(context, startMidi) {
  if (!NOTES_PER_STRING[context.intervals.length]) return undefined;
  return [0, -12, 12]
    .map((octaveShift) => createPattern(context, startMidi + octaveShift))
    .find(isPlayablePattern);
}

/** Adds each pitch of `candidates` that `cells` lacks, on the string where it is nearest the hand. */
function addMissingPitches(cells, candidates) {
  const { minFret, maxFret } = getFretRange(cells);
  const getDistance = (cell) => Math.abs(cell.fret - (minFret + maxFret) / 2);
  const missingCells = candidates
    .filter(({ midi }) => !cells.some((cell) => cell.midi === midi))
    .sort((a, b) => getDistance(a) - getDistance(b));
  return [...cells, ...removeUnisons(missingCells)];
}

function addBlueNotes(box, blueCells) {
  const isBesideBox = ({ midi }) => midi >= box[0].midi - 1 && midi <= box.at(-1).midi + 1;
  return addMissingPitches(box, blueCells.filter(isBesideBox));
}

function createWindow({ setup, scaleCells }, startMidi) {
  const startFret = startMidi - getOpenMidi(setup, 6);
  const minFret = startFret + WINDOW_FRET_COUNT - 1 > MAX_FRET ? startFret - 12 : startFret;
  const cells = scaleCells.filter(
    ({ fret }) => fret >= minFret && fret < minFret + WINDOW_FRET_COUNT
  );
  // Strings tuned more than a fourth apart leave scale notes between them out of the window.
  const midis = cells.map((cell) => cell.midi);
  const isInRange = ({ midi }) => midi > Math.min(...midis) && midi < Math.max(...midis);
  return addMissingPitches(cells, scaleCells.filter(isInRange));
}

/** Keeps the first cell of each pitch. */
const removeUnisons = (cells) =>
  cells.filter((cell) => cell === cells.find(({ midi }) => midi === cell.midi));

/** The hand positions of a scale, each a list of cells. Position n starts on the scale's nth note. */
export function listPositions(setup, root, scale) {
  const scaleCells = listScaleCells(setup, root, scale);
  const blueCells = scaleCells.filter(({ degree }) => degree.semitones === scale.blueNoteInterval);
  const intervals = scale.intervals.filter((interval) => interval !== scale.blueNoteInterval);
  const context = { setup, root, intervals, scaleCells };
  const lowestRootMidi = getOpenMidi(setup, 6) + getPitchClass(root - getOpenMidi(setup, 6));

  return intervals.map((interval) => {
    const startMidi = lowestRootMidi + interval;
    const pattern = findPattern(context, startMidi);
    return pattern ? addBlueNotes(pattern, blueCells) : createWindow(context, startMidi);
  });
}

/** The cells of a position up and back down. With `root`, the run starts and turns on a root. */
export function createScaleRun(cells, root = null) {
  const ascending = removeUnisons(cells).sort((a, b) => a.midi - b.midi);
  const isRoot = ascending.map(({ midi }) => getPitchClass(midi) === root);
  const hasOctave = isRoot.indexOf(true) < isRoot.lastIndexOf(true);
  const run = hasOctave
    ? ascending.slice(isRoot.indexOf(true), isRoot.lastIndexOf(true) + 1)
    : ascending;
  return [...run, ...run.slice(0, -1).reverse()];
}
