const MAX_RECENT_CHORDS = 4;

export const isSameChord = (a, b) => a.root === b.root && a.chordTypeId === b.chordTypeId;

/** Appends a new chord. Known chords keep their order, so a progression stays under the thumb. */
export function addRecentChord(recentChords, chord) {
  if (recentChords.some((recent) => isSameChord(recent, chord))) return recentChords;
  return [...recentChords, chord].slice(-MAX_RECENT_CHORDS);
}
