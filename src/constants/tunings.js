/** `openNotes` are MIDI numbers from string 6 to string 1. Names are in the locale files. */
export const TUNINGS = [
  { id: 'standard', openNotes: [40, 45, 50, 55, 59, 64] },
  { id: 'drop-d', openNotes: [38, 45, 50, 55, 59, 64] },
  { id: 'half-step-down', openNotes: [39, 44, 49, 54, 58, 63] },
  { id: 'whole-step-down', openNotes: [38, 43, 48, 53, 57, 62] },
  { id: 'drop-c', openNotes: [36, 43, 48, 53, 57, 62] },
  { id: 'double-drop-d', openNotes: [38, 45, 50, 55, 59, 62] },
  { id: 'dadgad', openNotes: [38, 45, 50, 55, 57, 62] },
  { id: 'open-g', openNotes: [38, 43, 50, 55, 59, 62] },
  { id: 'open-d', openNotes: [38, 45, 50, 54, 57, 62] },
  { id: 'open-e', openNotes: [40, 47, 52, 56, 59, 64] },
  { id: 'open-c', openNotes: [36, 43, 48, 55, 60, 64] },
  { id: 'all-fourths', openNotes: [40, 45, 50, 55, 60, 65] },
].map((tuning) => ({ ...tuning, custom: false }));

export const STANDARD_TUNING = TUNINGS[0];
/** How far, in semitones, a string of a custom tuning may be from standard. */
export const MAX_STRING_OFFSET = 12;
export const MAX_TUNING_NAME_LENGTH = 40;
