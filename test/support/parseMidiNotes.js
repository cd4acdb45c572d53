import { parseMidi } from 'midi-file';

/** Reads a MIDI file with an independent parser. Events get absolute ticks, and notes get times. */
export function parseMidiNotes(bytes) {
  const { header, tracks } = parseMidi(bytes);
  let tick = 0;
  const events = tracks[0].map((event) => ({ ...event, tick: (tick += event.deltaTime) }));
  const tempo = events.find((event) => event.type === 'setTempo').microsecondsPerBeat;
  const convertTicksToMs = (ticks) => (ticks * tempo) / header.ticksPerBeat / 1000;

  const notes = events.flatMap(({ type, tick: startTick, noteNumber, channel }, index) => {
    if (type !== 'noteOn') return [];
    const end = events
      .slice(index)
      .find(
        (event) =>
          event.type === 'noteOff' && event.noteNumber === noteNumber && event.channel === channel
      );
    return [
      {
        midi: noteNumber,
        channel,
        tMs: convertTicksToMs(startTick),
        durMs: convertTicksToMs(end.tick - startTick),
      },
    ];
  });
  return { header, events, notes };
}
