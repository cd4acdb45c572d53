import { createPlayerPool } from '../../src/services/sound/createPlayerPool';
import { createRange } from '../../src/utils/math';
import { audioSystem } from '../fakes/expoAudio';

jest.mock('../../assets/samples', () => {
  const createSet = (guitar) =>
    new Proxy({}, { get: (_, midi) => ({ guitar, midi: Number(midi) }) });
  return { SAMPLE_ASSETS: { acoustic: createSet('acoustic'), electric: createSet('electric') } };
});

let pool;

const playNote = (string, midi, options) =>
  pool.playNotes([{ string, midi, velocity: 96, ...options }]);
const listPlaying = () => [...audioSystem.players].filter((player) => player.playing);
const listSoundingMidis = () =>
  listPlaying().map(({ source, playbackRate }) =>
    Math.round(source.midi + 12 * Math.log2(playbackRate))
  );

beforeEach(async () => {
  pool = createPlayerPool();
  await pool.loadSampleSet('acoustic');
});

test('a note starts the nearest sample at its rate, without pitch correction', () => {
  playNote(6, 45);
  expect(listPlaying()).toMatchObject([
    {
      source: { guitar: 'acoustic', midi: 46 },
      playbackRate: 2 ** (-1 / 12),
      shouldCorrectPitch: false,
    },
  ]);
});

test('two strings in unison both sound', () => {
  playNote(1, 64);
  playNote(2, 64);
  expect(listSoundingMidis()).toEqual([64, 64]);
});

test('legato changes the rate of the playing sample', () => {
  playNote(6, 45);
  playNote(6, 50, { legato: true });
  expect(listSoundingMidis()).toEqual([50]);
  expect(audioSystem.heardNotes).toHaveLength(1);
});

test("a slide past the phone's rate limit still reaches its pitch", () => {
  playNote(6, 40);
  playNote(6, 59, { legato: true });
  expect(listSoundingMidis()).toEqual([59]);
});

test('damping pauses the string', () => {
  playNote(6, 45);
  pool.dampString(6);
  expect(listPlaying()).toEqual([]);
});

test('500 notes and a guitar change keep the pool at one player per sample', async () => {
  createRange(1, 500).forEach((index) => playNote((index % 6) + 1, 40 + (index % 44)));
  await pool.loadSampleSet('electric');
  expect(audioSystem.players.size).toBe(22);
});
