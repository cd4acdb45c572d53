import { getPitchClass, listCells } from './notes';

/** The cells whose sounding pitch is in the scale, as { string, fret, midi, degree }. */
export function listScaleCells(setup, root, scale) {
  return listCells(setup).flatMap((cell) => {
    const degreeIndex = scale.intervals.indexOf(getPitchClass(cell.midi - root));
    return degreeIndex === -1 ? [] : [{ ...cell, degree: scale.degrees[degreeIndex] }];
  });
}
