import { getPitchClass } from '../notes';
import { FINGERS, getHandPosition, MUTED } from './shapes';

// The first two outweigh any sum of the others, so they sort first and second.
const COSTS = {
  inversion: 10000,
  mutedInnerString: 1000,
  mutedBassString: 2,
  mutedTrebleString: 3,
  finger: 1.5,
  indexBarre: 0.5,
  otherBarre: 5,
  squaredSpan: 0.5,
  position: 0.6,
  openStringUpTheNeck: 3,
};
const LAST_OPEN_POSITION_FRET = 5;

function hasRootInBass(frets, openNotes, root) {
  const pitches = frets.map((fret, index) => (fret === MUTED ? Infinity : openNotes[index] + fret));
  return getPitchClass(Math.min(...pitches)) === root;
}

function computeMutingCost(frets) {
  const isSounding = frets.map((fret) => fret !== MUTED);
  const firstIndex = isSounding.indexOf(true);
  const lastIndex = isSounding.lastIndexOf(true);
  const hasMutedInnerString = isSounding.slice(firstIndex, lastIndex).includes(false);
  return (
    (hasMutedInnerString ? COSTS.mutedInnerString : 0) +
    COSTS.mutedBassString * firstIndex +
    COSTS.mutedTrebleString * (frets.length - 1 - lastIndex)
  );
}

function computeFingerCost(fingers, finger) {
  if (!fingers.includes(finger)) return 0;
  const isBarre = fingers.indexOf(finger) !== fingers.lastIndexOf(finger);
  if (!isBarre) return COSTS.finger;
  return COSTS.finger + (finger === 1 ? COSTS.indexBarre : COSTS.otherBarre);
}

function computeReachCost(frets) {
  const position = getHandPosition(frets);
  const maxFret = Math.max(...frets);
  const mixesPositions = frets.includes(0) && maxFret > LAST_OPEN_POSITION_FRET;
  return (
    COSTS.squaredSpan * (maxFret - position) ** 2 +
    COSTS.position * position +
    (mixesPositions ? COSTS.openStringUpTheNeck : 0)
  );
}

/** Best first: root in the bass, then no muted inner string, then easy, full and low. */
export function rankShapes(shapes, openNotes, root) {
  const computeCost = ({ frets, fingers }) =>
    (hasRootInBass(frets, openNotes, root) ? 0 : COSTS.inversion) +
    computeMutingCost(frets) +
    computeReachCost(frets) +
    FINGERS.reduce((sum, finger) => sum + computeFingerCost(fingers, finger), 0);

  return shapes
    .map((shape) => ({ shape, cost: computeCost(shape) }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ shape }) => shape);
}
