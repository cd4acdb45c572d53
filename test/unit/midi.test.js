import fc from 'fast-check';
import { MIDI_PROGRAMS } from '../../src/constants/recordings';
import { createNoteEvents } from '../../src/music/noteEvents';
import { createMidiFile } from '../../src/services/recordings/createMidiFile';
import { parseMidiNotes } from '../support/parseMidiNotes';

const createStart = (tMs, string, midi) => ({ tMs, string, fret: 0, midi, velocity: 96 });
const createEnd = (tMs, string) => ({ tMs, string });

function exportEvents(events, durationMs = 10_000) {
  const notes = createNoteEvents(events, durationMs);
  return parseMidiNotes(createMidiFile({ notes, durationMs, program: MIDI_PROGRAMS.classical }));
}

test('the file is type 0 at 480 ticks per quarter note', () => {
  expect(exportEvents([]).header).toEqual({ format: 0, numTracks: 1, ticksPerBeat: 480 });
});

test('a 10 s classical take has program 24 before its first note and ends at tick 9600', () => {
  expect(exportEvents([createStart(0, 6, 45), createEnd(500, 6)]).events).toMatchObject([
    { type: 'setTempo', microsecondsPerBeat: 500_000 },
    { type: 'programChange', programNumber: 24 },
    { type: 'noteOn', velocity: 96 },
    { type: 'noteOff', tick: 480 },
    { type: 'endOfTrack', tick: 9600 },
  ]);
});

test('an overlapping unison stays two notes, on two channels with one program', () => {
  const { notes, events } = exportEvents([
    createStart(0, 1, 64),
    createStart(300, 2, 64),
    createEnd(800, 1),
    createEnd(1200, 2),
  ]);
  expect(notes).toEqual([
    { midi: 64, channel: 0, tMs: 0, durMs: 800 },
    { midi: 64, channel: 1, tMs: 300, durMs: 900 },
  ]);
  expect(events).toContainEqual(
    expect.objectContaining({ type: 'programChange', channel: 1, programNumber: 24 })
  );
});

test('a repeated note ends before it starts again, on the first channel', () => {
  expect(
    exportEvents([createStart(0, 6, 45), createStart(500, 6, 45), createEnd(800, 6)]).notes
  ).toEqual([
    { midi: 45, channel: 0, tMs: 0, durMs: 500 },
    { midi: 45, channel: 0, tMs: 500, durMs: 300 },
  ]);
});

test('a note that is still sounding ends with the take', () => {
  expect(exportEvents([createStart(9000, 6, 45)]).notes).toMatchObject([{ durMs: 1000 }]);
});

test('times do not drift over 30 minutes', () => {
  const property = fc.property(
    fc.array(fc.nat(1_799_999), { minLength: 200, maxLength: 200 }),
    (times) => {
      times.sort((a, b) => a - b);
      const { notes } = exportEvents(
        times.map((tMs, index) => createStart(tMs, (index % 6) + 1, 60)),
        1_800_000
      );
      return (
        notes.length === 200 &&
        notes.every((note, index) => Math.abs(note.tMs - times[index]) < 0.53)
      );
    }
  );
  fc.assert(property, { numRuns: 20 });
});
