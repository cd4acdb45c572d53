export const HIT_WINDOW_MS = 200;

/** Matches played notes to `expectedNotes` ({ tMs, midi }, in order) one to one, on any string. */
export function createScorer(expectedNotes) {
  const hitIndexes = new Set();
  let extraCount = 0;

  return {
    addPlayedNote({ tMs, midi }) {
      // Taking the earliest candidate leaves the later ones for later notes.
      const index = expectedNotes.findIndex(
        (note, candidate) =>
          !hitIndexes.has(candidate) &&
          note.midi === midi &&
          Math.abs(note.tMs - tMs) <= HIT_WINDOW_MS
      );
      if (index === -1) extraCount++;
      else hitIndexes.add(index);
    },

    /** 'hit', 'missed' or 'pending' for each expected note at time `tMs`. */
    listResults: (tMs) =>
      expectedNotes.map((note, index) => {
        if (hitIndexes.has(index)) return 'hit';
        return tMs > note.tMs + HIT_WINDOW_MS ? 'missed' : 'pending';
      }),

    getSummary: () => ({
      score: Math.round((100 * hitIndexes.size) / (expectedNotes.length + extraCount)),
      hitCount: hitIndexes.size,
      expectedCount: expectedNotes.length,
      extraCount,
    }),
  };
}
