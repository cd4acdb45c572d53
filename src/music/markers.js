import { STRINGS } from '../constants/guitar';
import { listShapeCells } from './chords/shapes';
import { getFretRange, getMidi, getPitchClass, isSameCell } from './notes';

/**
 * What the neck draws on a cell.
 * @typedef {object} Marker
 * @property {number} string
 * @property {number} fret
 * @property {'root' | 'note' | 'cue' | 'muted'} kind
 * @property {string} [label]
 * @property {boolean} [isDimmed]
 */

/** Cells outside `position` are dimmed. `labelMode` is 'names' or 'degrees'. */
export function createScaleMarkers({ scaleCells, position, labelMode, namer }) {
  return scaleCells.map((cell) => ({
    string: cell.string,
    fret: cell.fret,
    kind: cell.degree.semitones === 0 ? 'root' : 'note',
    label: labelMode === 'degrees' ? cell.degree.label : namer.getName(cell.midi),
    isDimmed: position !== undefined && !position.some((other) => isSameCell(cell, other)),
  }));
}

/** Finger numbers, with 0 on open strings. Muted strings are marked beside the hand, in view. */
export function createChordMarkers({ shape, setup, soundingRoot }) {
  const cells = listShapeCells(shape);
  const mutedFret = Math.max(0, getFretRange(cells).minFret - 1);
  return STRINGS.map((string) => {
    const cell = cells.find((candidate) => candidate.string === string);
    if (!cell) return { string, fret: mutedFret, kind: 'muted' };
    const isRoot = getPitchClass(getMidi(setup, cell)) === soundingRoot;
    return { ...cell, kind: isRoot ? 'root' : 'note', label: String(cell.finger) };
  });
}
