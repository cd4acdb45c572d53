const TICKS_PER_QUARTER = 480;
const MICROSECONDS_PER_QUARTER = 500_000; // 120 bpm
/** Channel 9 is percussion. */
const CHANNELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15];

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const PROGRAM_CHANGE = 0xc0;
const SET_TEMPO = [0xff, 0x51, 3];
const END_OF_TRACK = [0xff, 0x2f, 0];

const convertMsToTicks = (ms) =>
  Math.round((ms * 1000 * TICKS_PER_QUARTER) / MICROSECONDS_PER_QUARTER);

/** encodeInteger(480, 2) => [0x01, 0xe0] */
const encodeInteger = (value, byteCount) =>
  Array.from({ length: byteCount }, (_, index) => (value >>> (8 * (byteCount - 1 - index))) & 0xff);

/** encodeVariableLength(480) => [0x83, 0x60] */
function encodeVariableLength(value) {
  const bytes = [value & 0x7f];
  for (let rest = value >>> 7; rest > 0; rest >>>= 7) bytes.unshift(0x80 | (rest & 0x7f));
  return bytes;
}

const encodeChunk = (type, bytes) =>
  [...new TextEncoder().encode(type), ...encodeInteger(bytes.length, 4)].concat(bytes);

/** A channel can sound a pitch only once, so a unison moves to the next free channel. */
function assignChannels(notes) {
  /** `${channel} ${midi}` => the tick at which that pitch ends on that channel. */
  const endTicks = new Map();
  return notes.map(({ tMs, durMs, midi, velocity }) => {
    const startTick = convertMsToTicks(tMs);
    const endTick = Math.max(startTick + 1, convertMsToTicks(tMs + durMs));
    const isFree = (candidate) => (endTicks.get(`${candidate} ${midi}`) ?? 0) <= startTick;
    const channel = CHANNELS.find(isFree) ?? CHANNELS.at(-1);
    endTicks.set(`${channel} ${midi}`, endTick);
    return { startTick, endTick, channel, midi, velocity };
  });
}

/** A type-0 Standard MIDI File. `notes` are NoteEvents in order of time. */
export function createMidiFile({ notes, durationMs, program }) {
  const channelNotes = assignChannels(notes);
  const usedChannels = [...new Set([0, ...channelNotes.map((note) => note.channel)])];
  // The sort is stable, so note-offs stay before note-ons of the same tick.
  const noteEvents = [
    ...channelNotes.map((note) => ({
      tick: note.endTick,
      bytes: [NOTE_OFF | note.channel, note.midi, 0],
    })),
    ...channelNotes.map((note) => ({
      tick: note.startTick,
      bytes: [NOTE_ON | note.channel, note.midi, note.velocity],
    })),
  ].sort((a, b) => a.tick - b.tick);

  const events = [
    { tick: 0, bytes: [...SET_TEMPO, ...encodeInteger(MICROSECONDS_PER_QUARTER, 3)] },
    ...usedChannels.map((channel) => ({ tick: 0, bytes: [PROGRAM_CHANGE | channel, program] })),
    ...noteEvents,
    {
      tick: Math.max(convertMsToTicks(durationMs), noteEvents.at(-1)?.tick ?? 0),
      bytes: END_OF_TRACK,
    },
  ];
  const track = events.flatMap(({ tick, bytes }, index) => [
    ...encodeVariableLength(tick - (events[index - 1]?.tick ?? 0)),
    ...bytes,
  ]);
  // Format 0, one track, and the division.
  const header = [0, 1, TICKS_PER_QUARTER].flatMap((value) => encodeInteger(value, 2));
  return Uint8Array.from(encodeChunk('MThd', header).concat(encodeChunk('MTrk', track)));
}
