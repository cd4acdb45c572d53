import { createRange } from '../../utils/math';
import { FINGERS, getHandPosition, MAX_FRET_SPAN } from './shapes';

/** Splits the strings at `fret` into runs that one finger could barre: { fret, stringIndexes }. */
function listBarreRuns(frets, fret) {
  const runs = [];
  let run = null;
  frets.forEach((stringFret, stringIndex) => {
    // A barre cannot cross a muted, open or lower-fretted string.
    if (stringFret < fret) run = null;
    if (stringFret !== fret) return;
    if (!run) {
      run = { fret, stringIndexes: [] };
      runs.push(run);
    }
    run.stringIndexes.push(stringIndex);
  });
  return runs;
}

const splitRun = ({ fret, stringIndexes }) =>
  stringIndexes.map((stringIndex) => ({ fret, stringIndexes: [stringIndex] }));

/** Barres the lowest runs until four fingers suffice. Returns what each finger holds. */
function distributeRuns(runs, hasOpenString) {
  const isSingleBarre = runs.length === 1 && runs[0].stringIndexes.length >= 3 && !hasOpenString;
  if (isSingleBarre) return runs;
  for (let barreCount = 0; barreCount < runs.length; barreCount++) {
    const groups = [...runs.slice(0, barreCount), ...runs.slice(barreCount).flatMap(splitRun)];
    if (groups.length <= FINGERS.length) return groups;
  }
  return runs;
}

/** assignFingers([-1, 4, 6, 6, 7, 4]) => [0, 1, 2, 3, 4, 1]. Returns null if it is unplayable. */
export function assignFingers(frets) {
  const fingers = frets.map(() => 0);
  const minFret = getHandPosition(frets);
  const maxFret = Math.max(...frets);
  if (minFret === 0) return fingers;
  if (maxFret - minFret >= MAX_FRET_SPAN) return null;

  const runs = createRange(minFret, maxFret).flatMap((fret) => listBarreRuns(frets, fret));
  if (runs.length > FINGERS.length) return null;

  let finger = 0;
  distributeRuns(runs, frets.includes(0)).forEach(({ fret, stringIndexes }, groupIndex, groups) => {
    // One finger per fret, as far as that leaves enough fingers for the remaining notes.
    const maxFinger = FINGERS.length - (groups.length - 1 - groupIndex);
    finger = Math.min(maxFinger, Math.max(finger + 1, fret - minFret + 1));
    for (const stringIndex of stringIndexes) fingers[stringIndex] = finger;
  });
  return fingers;
}
