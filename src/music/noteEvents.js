/**
 * Pairs the engine's voice events into NoteEvents. A note lasts until the next event on its string,
 * or until the take ends.
 */
export function createNoteEvents(voiceEvents, durationMs) {
  const notes = [];
  const soundingNotes = new Map();
  for (const event of voiceEvents.filter(({ tMs }) => tMs < durationMs)) {
    const previous = soundingNotes.get(event.string);
    // A fret that a fast slide passes within one audio block still gets a length.
    if (previous) previous.durMs = Math.max(1, event.tMs - previous.tMs);
    soundingNotes.delete(event.string);
    if (event.midi !== undefined) {
      const note = { ...event, durMs: durationMs - event.tMs };
      notes.push(note);
      soundingNotes.set(event.string, note);
    }
  }
  return notes;
}
