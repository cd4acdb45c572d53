import { transpose } from '@tonaljs/pitch-distance';
import { note } from '@tonaljs/pitch-note';
import { getPitchClass } from './notes';

const SHARP_NAMES = 'C C# D D# E F F# G G# A A# B'.split(' ');
const FLAT_NAMES = 'C Db D Eb E F Gb G Ab A Bb B'.split(' ');
/** The name of each pitch class where no key decides. */
const DEFAULT_NAMES = 'C C# D Eb E F F# G Ab A Bb B'.split(' ');

const countAccidentals = (name) => Math.abs(note(name).alt);
const sumAccidentals = (names) => names.reduce((sum, name) => sum + countAccidentals(name), 0);
const hasDoubleAccidental = (names) => names.some((name) => countAccidentals(name) > 1);

/** Spells `degrees` from each name of `root` and keeps the simplest. The sort is stable for ties. */
function spellDegrees(root, degrees) {
  const candidates = [DEFAULT_NAMES, SHARP_NAMES, FLAT_NAMES].map((names) =>
    degrees.map((degree) => transpose(names[root], degree.intervalName))
  );
  candidates.sort(
    (a, b) =>
      Number(hasDoubleAccidental(a)) - Number(hasDoubleAccidental(b)) ||
      sumAccidentals(a) - sumAccidentals(b)
  );
  return candidates[0];
}

/** simplifyName('F##') => 'G'; simplifyName('Cb') => 'B' */
function simplifyName(name) {
  const { alt, chroma } = note(name);
  return alt > 0 ? SHARP_NAMES[chroma] : FLAT_NAMES[chroma];
}

/** Notes outside a key take the kind of accidental that the key mostly uses. */
function selectChromaticNames(keyNames) {
  const balance = keyNames.reduce((sum, name) => sum + note(name).alt, 0);
  if (balance === 0) return DEFAULT_NAMES;
  return balance > 0 ? SHARP_NAMES : FLAT_NAMES;
}

/**
 * @returns {{ noteNames: string[], pitchClassNames: string[] }} One name per degree, and one per
 * pitch class 0-11.
 */
function spellKey(root, degrees, { allowsWhiteKeyAccidentals }) {
  const noteNames = spellDegrees(root, degrees).map((name) =>
    allowsWhiteKeyAccidentals && countAccidentals(name) <= 1 ? name : simplifyName(name)
  );
  const pitchClassNames = [...selectChromaticNames(noteNames)];
  for (const name of noteNames) pitchClassNames[note(name).chroma] = name;
  return { noteNames, pitchClassNames };
}

/** spellScale(5, major).noteNames => F G A Bb C D E */
export const spellScale = (root, { degrees }) =>
  spellKey(root, degrees, { allowsWhiteKeyAccidentals: degrees.length === 7 });

/** spellChord(5, m7).noteNames => F Ab C Eb */
export const spellChord = (root, { degrees }) =>
  spellKey(root, degrees, { allowsWhiteKeyAccidentals: true });

/** Lowered tunings read in flats (Eb Ab Db Gb Bb Eb), open tunings in sharps (E B E G# B E). */
export function spellTuning(openNotes) {
  const pitchClasses = openNotes.map(getPitchClass);
  const hasAny = (...names) => names.some((name) => pitchClasses.includes(note(name).chroma));
  const names = hasAny('Eb', 'Bb') && !hasAny('E', 'B') ? FLAT_NAMES : SHARP_NAMES;
  return pitchClasses.map((pitchClass) => names[pitchClass]);
}

/** One name per pitch class where there is no key, in agreement with the open strings. */
export const spellWithoutKey = (openNotes) => selectChromaticNames(spellTuning(openNotes));
