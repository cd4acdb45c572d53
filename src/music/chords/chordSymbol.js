import { note } from '@tonaljs/pitch-note';
import { CHORD_TYPES } from '../../constants/chordTypes';
import { formatNoteName } from '../noteNames';
import { spellChord } from '../spelling';

/** Root 10 and m7 give 'B♭m7', or 'Si♭ m7' where the root is a syllable and would run into it. */
export function formatChordSymbol(root, chordType, noteNameStyle) {
  const rootName = formatNoteName(spellChord(root, chordType).noteNames[0], noteNameStyle);
  const needsSpace = noteNameStyle === 'solfege' && /^[a-z]/.test(chordType.suffix);
  return `${rootName}${needsSpace ? ' ' : ''}${chordType.suffix}`;
}

/** parseChordSymbol('Dm7') => { root: 2, chordType } */
export function parseChordSymbol(symbol) {
  const [, rootName, suffix] = /^([A-G][b#]?)(.*)$/.exec(symbol) ?? [];
  const chordType = CHORD_TYPES.find((candidate) => candidate.suffix === suffix);
  if (!chordType) throw new Error(`Invalid chord symbol "${symbol}"`);
  return { root: note(rootName).chroma, chordType };
}
