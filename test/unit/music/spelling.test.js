import { SCALES } from '../../../src/constants/scales';
import { formatChordSymbol } from '../../../src/music/chords/chordSymbol';
import { parseFormula } from '../../../src/music/degrees';
import { createNoteNamer, formatNoteName } from '../../../src/music/noteNames';
import { listScaleCells } from '../../../src/music/scales';
import { spellChord, spellScale, spellTuning } from '../../../src/music/spelling';
import { getChordType, getOpenNotes, getScale, ROOTS, STANDARD_SETUP } from '../../support/music';

const LETTERS = 'CDEFGAB';
const LETTER_PITCHES = [0, 2, 4, 5, 7, 9, 11];
const SYLLABLES = ['Do', 'Re', 'Mi', 'Fa', 'Sol', 'La', 'Si'];
const ALTERATIONS = { '': 0, '♭': -1, '♯': 1 };

const formatNames = (names, style = 'letter') => names.map((name) => formatNoteName(name, style));
const getDistance = (a, b) => Math.min((a - b + 24) % 12, (b - a + 24) % 12);

test.each([
  ['G', 'natural-minor', 'G A B♭ C D E♭ F'],
  ['C', 'minor-pentatonic', 'C E♭ F G B♭'],
  ['C#', 'major', 'D♭ E♭ F G♭ A♭ B♭ C'],
  ['C#', 'natural-minor', 'C♯ D♯ E F♯ G♯ A B'],
  ['F#', 'major', 'F♯ G♯ A♯ B C♯ D♯ E♯'],
  ['Eb', 'natural-minor', 'E♭ F G♭ A♭ B♭ C♭ D♭'],
  ['Ab', 'harmonic-minor', 'A♭ B♭ C♭ D♭ E♭ F♭ G'],
  ['F', 'blues', 'F A♭ B♭ B C E♭'],
  ['B', 'lydian-augmented', 'B C♯ D♯ E♯ G G♯ A♯'],
])('the scale %s %s is %s', (root, scaleId, expected) => {
  expect(formatNames(spellScale(ROOTS[root], getScale(scaleId)).noteNames).join(' ')).toBe(
    expected
  );
});

test.each([
  ['F', 'm7', 'Fm7', 'F A♭ C E♭'],
  ['Bb', 'major', 'B♭', 'B♭ D F'],
  ['Ab', 'minor', 'G♯m', 'G♯ B D♯'],
  ['C', 'dim7', 'Cdim7', 'C E♭ G♭ A'],
  ['E', 'aug', 'Eaug', 'E G♯ B♯'],
])('the chord %s %s is %s: %s', (root, chordTypeId, symbol, expected) => {
  const chordType = getChordType(chordTypeId);
  expect(formatChordSymbol(ROOTS[root], chordType, 'letter')).toBe(symbol);
  expect(formatNames(spellChord(ROOTS[root], chordType).noteNames).join(' ')).toBe(expected);
});

test.each([
  ['drop-d', 'D A D G B E'],
  ['half-step-down', 'E♭ A♭ D♭ G♭ B♭ E♭'],
  ['open-e', 'E B E G♯ B E'],
])('the tuning %s is %s', (tuningId, expected) => {
  expect(formatNames(spellTuning(getOpenNotes(tuningId))).join(' ')).toBe(expected);
});

test('in F major, string 3 at fret 3 is B♭, MIDI 58, degree 4', () => {
  const major = getScale('major');
  const cell = listScaleCells(STANDARD_SETUP, ROOTS.F, major).find(
    ({ string, fret }) => string === 3 && fret === 3
  );
  const namer = createNoteNamer(spellScale(ROOTS.F, major).pitchClassNames, 'letter');
  expect([namer.getName(cell.midi), cell.midi, cell.degree.label]).toEqual(['B♭', 58, '4']);
});

test('the octave follows the letter', () => {
  const flatKey = spellScale(ROOTS.Eb, getScale('natural-minor')).pitchClassNames;
  const sharpKey = spellScale(ROOTS['C#'], getScale('harmonic-minor')).pitchClassNames;
  expect(createNoteNamer(flatKey, 'letter').getPitch(59)).toBe('C♭4');
  expect(createNoteNamer(sharpKey, 'solfege').getPitch(60)).toBe('Si♯3');
});

test('a mistyped degree throws', () => {
  expect(() => parseFormula('1 m3')).toThrow('Invalid degree "m3"');
});

describe.each(SCALES)('$id on every root', (scale) => {
  const notes = Object.values(ROOTS).flatMap((root) => {
    const { noteNames } = spellScale(root, scale);
    return formatNames(noteNames).map((name, index) => ({
      name,
      solfegeName: formatNoteName(noteNames[index], 'solfege'),
      letterIndex: LETTERS.indexOf(name[0]),
      pitchClass: (root + scale.intervals[index]) % 12,
      degreeLetterIndex:
        (LETTERS.indexOf(noteNames[0][0]) + Number(scale.degrees[index].label.at(-1)) - 1) % 7,
    }));
  });

  test('names the right pitch with at most one accidental, in C and in Do', () => {
    for (const { name, solfegeName, letterIndex, pitchClass } of notes) {
      expect((LETTER_PITCHES[letterIndex] + ALTERATIONS[name.slice(1)] + 12) % 12).toBe(pitchClass);
      expect(solfegeName).toBe(SYLLABLES[letterIndex] + name.slice(1));
    }
  });

  test("keeps the degree's letter unless a rule calls for the plain name", () => {
    for (const { letterIndex, degreeLetterIndex, pitchClass } of notes) {
      const accidentalCount = getDistance(LETTER_PITCHES[degreeLetterIndex], pitchClass);
      const isAlteredWhiteKey = accidentalCount === 1 && LETTER_PITCHES.includes(pitchClass);
      const needsPlainName =
        accidentalCount > 1 || (isAlteredWhiteKey && scale.intervals.length !== 7);
      expect(letterIndex === degreeLetterIndex).toBe(!needsPlainName);
    }
  });
});
