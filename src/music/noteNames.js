import { note } from '@tonaljs/pitch-note';
import { getPitchClass } from './notes';

export const NOTE_NAME_STYLES = ['letter', 'solfege'];

const SOLFEGE_SYLLABLES = { C: 'Do', D: 'Re', E: 'Mi', F: 'Fa', G: 'Sol', A: 'La', B: 'Si' };
const ACCIDENTAL_SIGNS = { '': '', b: '♭', '#': '♯' };

/** formatNoteName('Bb', 'letter') => 'B♭'; formatNoteName('Bb', 'solfege') => 'Si♭' */
export function formatNoteName(name, style) {
  const { letter, acc } = note(name);
  return (style === 'solfege' ? SOLFEGE_SYLLABLES[letter] : letter) + ACCIDENTAL_SIGNS[acc];
}

/** The octave follows the letter: formatPitch('Cb', 59, 'letter') => 'C♭4' */
export function formatPitch(name, midi, style) {
  const octave = Math.floor((midi - note(name).alt) / 12) - 1;
  return `${formatNoteName(name, style)}${octave}`;
}

/** Names MIDI numbers in one key and style: getName(58) => 'B♭'; getPitch(58) => 'B♭3' */
export function createNoteNamer(pitchClassNames, style) {
  return {
    getName: (midi) => formatNoteName(pitchClassNames[getPitchClass(midi)], style),
    getPitch: (midi) => formatPitch(pitchClassNames[getPitchClass(midi)], midi, style),
  };
}
