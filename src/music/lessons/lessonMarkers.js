import { isSameCell } from '../notes';

/** Marks the notes to play now, and dimly the ones after them. */
export function createLessonMarkers(upcomingNotes, namer) {
  const [currentMs, nextMs] = new Set(upcomingNotes.map((note) => note.tMs));
  return upcomingNotes
    .filter((note) => note.tMs === currentMs || note.tMs === nextMs)
    .filter((note, index, notes) => note === notes.find((other) => isSameCell(other, note)))
    .map(({ string, fret, midi, tMs }) => ({
      string,
      fret,
      kind: 'cue',
      label: namer.getName(midi),
      isDimmed: tMs !== currentMs,
    }));
}
