import { getPitchClass } from '../notes';
import { FINGERS, getHandPosition, MUTED } from './shapes';

// The first two outweigh any sum of the others, so they sort first and second.
const COSTS = {
  inversion: 10000,
  mutedInnerString: 1000,
  squaredMutedBassStrings: 1.1,
  mutedTrebleString: 3,
  finger: 1.5,
  indexBarre: 0.5,
  otherBarre: 5,
  barreBesideLowerString: 12,
  squaredSpan: 0.5,
  position: 0.6,
  openStringUpTheNeck: 3,
  unfamiliarShape: 3,
};
const LAST_OPEN_POSITION_FRET = 5;

function hasRootInBass(frets, openNotes, root) {
  const pitches = frets.map((fret, index) => (fret === MUTED ? Infinity : openNotes[index] + fret));
  return getPitchClass(Math.min(...pitches)) === root;
}

function computeMutingCost(frets, chordType) {
  const isSounding = frets.map((fret) => fret !== MUTED);
  const firstIndex = isSounding.indexOf(true);
  const lastIndex = isSounding.lastIndexOf(true);
  const hasMutedInnerString = isSounding.slice(firstIndex, lastIndex).includes(false);
  // A power chord is full with three strings.
  const isPowerChord = chordType.intervals.length === 2;
  const fullLastIndex = isPowerChord ? firstIndex + 2 : frets.length - 1;
  return (
    (hasMutedInnerString ? COSTS.mutedInnerString : 0) +
    COSTS.squaredMutedBassStrings * firstIndex ** 2 +
    COSTS.mutedTrebleString * Math.abs(fullLastIndex - lastIndex)
  );
}

function computeFingerCost({ frets, fingers }, finger) {
  if (!fingers.includes(finger)) return 0;
  const isBarre = fingers.indexOf(finger) !== fingers.lastIndexOf(finger);
  if (!isBarre) return COSTS.finger;
  // The finger also lies over the thinner strings, and has to bend back to clear a lower note there.
  const barreIndex = fingers.lastIndexOf(finger);
  const mustBendBack = frets
    .slice(barreIndex)
    .some((fret) => fret !== MUTED && fret < frets[barreIndex]);
  return (
    COSTS.finger +
    (finger === 1 ? COSTS.indexBarre : COSTS.otherBarre) +
    (mustBendBack ? COSTS.barreBesideLowerString : 0)
  );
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
export function rankShapes(shapes, { openNotes, root, chordType }) {
  const computeCost = ({ frets, fingers, isFamiliar }) =>
    (hasRootInBass(frets, openNotes, root) ? 0 : COSTS.inversion) +
    computeMutingCost(frets, chordType) +
    computeReachCost(frets) +
    (isFamiliar ? 0 : COSTS.unfamiliarShape) +
    FINGERS.reduce((sum, finger) => sum + computeFingerCost({ frets, fingers }, finger), 0);

  return shapes
    .map((shape) => ({ shape, cost: computeCost(shape) }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ shape }) => shape);
}
