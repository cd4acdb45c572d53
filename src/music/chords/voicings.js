import { MAX_FRET } from '../../constants/guitar';
import { STANDARD_TUNING } from '../../constants/tunings';
import { modulo } from '../../utils/math';
import { assignFingers } from './fingering';
import { rankShapes } from './ranking';
import { searchShapes } from './search';
import { getHandPosition, isSubsetShape, MUTED } from './shapes';

const MAX_FOUND_SHAPES = 5;
/** Found shapes are at least this many frets apart, so that they spread up the neck. */
const MIN_POSITION_GAP = 2;

const isOpenShape = (shape) => shape.frets.includes(0);
const compareByPosition = (a, b) => getHandPosition(a.frets) - getHandPosition(b.frets);

/** Moves a shape without open strings to `root`, with the hand at fret 1 to 12. */
function moveShape(shape, root) {
  const position = getHandPosition(shape.frets);
  const offset = modulo(position + root - shape.root - 1, 12) + 1 - position;
  const frets = shape.frets.map((fret) => (fret === MUTED ? MUTED : fret + offset));
  return { frets, fingers: shape.fingers };
}

/** The stored shapes for `root`: the one that a teacher shows first, then the rest up the neck. */
function listStoredShapes(root, { shapes }) {
  const openShape = shapes.find((shape) => isOpenShape(shape) && shape.root === root);
  const movedShapes = shapes
    .filter((shape) => !isOpenShape(shape))
    .map((shape) => moveShape(shape, root))
    .filter((shape) => !openShape || !isSubsetShape(shape.frets, openShape.frets));
  const firstShape = openShape ?? movedShapes.slice(0, 2).sort(compareByPosition)[0];
  return [
    firstShape,
    ...movedShapes.filter((shape) => shape !== firstShape).sort(compareByPosition),
  ];
}

/** How many frets higher than in standard tuning each string is played. */
const listFretOffsets = (openNotes) =>
  openNotes.map((openNote, index) => STANDARD_TUNING.openNotes[index] - openNote);

/** The frets that give the same pitches in `openNotes`, or null if one falls off the neck. */
function shiftFrets(frets, openNotes) {
  const offsets = listFretOffsets(openNotes);
  const isOnNeck = (fret, index) =>
    fret === MUTED || (fret + offsets[index] >= 0 && fret + offsets[index] <= MAX_FRET);
  if (!frets.every(isOnNeck)) return null;
  return frets.map((fret, index) => (fret === MUTED ? MUTED : fret + offsets[index]));
}

const fingerPlayableShapes = (fretLists) =>
  fretLists
    .map((frets) => ({ frets, fingers: assignFingers(frets) }))
    .filter((shape) => shape.fingers !== null);

function findShapes(root, chordType, openNotes) {
  const searchPlayable = (requiresRootInBass) =>
    fingerPlayableShapes(searchShapes({ openNotes, root, chordType, requiresRootInBass }));
  // In a re-entrant tuning, the bass note need not be on the lowest sounding string.
  const isAscending = openNotes.every((note, index) => index === 0 || note >= openNotes[index - 1]);
  const rootedShapes = isAscending ? searchPlayable(true) : [];
  const candidates = rootedShapes.length > 0 ? rootedShapes : searchPlayable(false);

  const selected = [];
  for (const shape of rankShapes(candidates, { openNotes, root, chordType })) {
    const isNewPosition = (other) => Math.abs(compareByPosition(shape, other)) >= MIN_POSITION_GAP;
    if (selected.every(isNewPosition)) selected.push(shape);
    if (selected.length === MAX_FOUND_SHAPES) break;
  }
  return selected;
}

function listShiftedShapes(root, chordType, openNotes) {
  return listStoredShapes(root, chordType).flatMap((shape) => {
    const frets = shiftFrets(shape.frets, openNotes);
    if (!frets) return [];
    // A shape that the tuning leaves alone keeps its usual fingers.
    return isSubsetShape(frets, shape.frets)
      ? [{ ...shape, isFamiliar: true }]
      : fingerPlayableShapes([frets]);
  });
}

const appendNewShapes = (shapes, candidates) => [
  ...shapes,
  ...candidates.filter(({ frets }) => !shapes.some((shape) => isSubsetShape(frets, shape.frets))),
];

/** The playable shapes of a chord in a tuning, best first. Empty when nothing fits. */
export function listVoicings(root, chordType, openNotes) {
  const shiftedShapes = listShiftedShapes(root, chordType, openNotes);
  const [offset, ...otherOffsets] = listFretOffsets(openNotes);
  if (otherOffsets.every((other) => other === offset)) {
    // The strings keep their standard intervals, so the familiar shapes apply under other names.
    return appendNewShapes(listStoredShapes(modulo(root + offset, 12), chordType), shiftedShapes);
  }
  const shapes = appendNewShapes(shiftedShapes, findShapes(root, chordType, openNotes));
  return rankShapes(shapes, { openNotes, root, chordType });
}
