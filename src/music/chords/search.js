import { MAX_FRET, STRING_COUNT } from '../../constants/guitar';
import { createRange } from '../../utils/math';
import { getPitchClass } from '../notes';
import { MAX_FRET_SPAN, MUTED } from './shapes';

/** The intervals that define a chord. Its fifth, and extensions below its highest, may be omitted. */
function listRequiredIntervals({ degrees }) {
  const isOptional = ({ label }, index) =>
    (label === '5' && degrees.length >= 4) ||
    (['9', '11'].includes(label) && index < degrees.length - 1);
  return degrees.filter((degree, index) => !isOptional(degree, index)).map((d) => d.semitones);
}

/**
 * Every combination of frets within one hand span that has all required intervals and no foreign
 * note. With `requiresRootInBass`, the lowest sounding string plays the root.
 */
export function searchShapes({ openNotes, root, chordType, requiresRootInBass }) {
  const getInterval = (stringIndex, fret) => getPitchClass(openNotes[stringIndex] + fret - root);
  const chordFrets = openNotes.map((_, stringIndex) =>
    createRange(0, MAX_FRET).filter((fret) =>
      chordType.intervals.includes(getInterval(stringIndex, fret))
    )
  );
  const results = [];

  function extendShape(frets, missingIntervals, minFret, maxFret) {
    const stringIndex = frets.length;
    if (missingIntervals.length > STRING_COUNT - stringIndex) return;
    if (stringIndex === STRING_COUNT) {
      results.push(frets);
      return;
    }
    extendShape([...frets, MUTED], missingIntervals, minFret, maxFret);

    const requiresRoot = requiresRootInBass && missingIntervals.includes(0);
    for (const fret of chordFrets[stringIndex]) {
      const interval = getInterval(stringIndex, fret);
      const nextMinFret = fret === 0 ? minFret : Math.min(minFret, fret);
      const nextMaxFret = Math.max(maxFret, fret);
      if (nextMaxFret - nextMinFret >= MAX_FRET_SPAN || (requiresRoot && interval !== 0)) continue;
      const stillMissing = missingIntervals.filter((missing) => missing !== interval);
      extendShape([...frets, fret], stillMissing, nextMinFret, nextMaxFret);
    }
  }

  extendShape([], listRequiredIntervals(chordType), Infinity, 0);
  return results;
}
