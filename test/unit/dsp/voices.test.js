import { getVelocityGain, SAMPLE_MIDIS, selectSample } from '../../../src/music/samples';
import {
  differentiateAudio,
  findOnsets,
  measureMidi,
  measurePeak,
  measureRms,
  sliceAudio,
} from '../../support/analysis';
import { createMixerRig } from '../../support/mixerRig';
import { readSamplePcm } from '../../support/readSample';

const SAMPLE_SET = {
  sampleRate: 32000,
  samples: Object.fromEntries(SAMPLE_MIDIS.map((midi) => [midi, readSamplePcm('acoustic', midi)])),
};

let rig;

function playNote({ string = 1, midi, velocity = 96, delayMs, ...options }) {
  const sample = {
    sampleSetId: 'acoustic',
    ...selectSample(midi),
    gain: getVelocityGain(velocity),
  };
  rig.sendCommand({
    type: 'playNote',
    delayMs,
    note: { string, fret: 0, midi, velocity, ...sample, ...options },
  });
}

const measureLargestStep = (audio) => measurePeak(differentiateAudio(audio));

beforeEach(() => {
  rig = createMixerRig();
  rig.sendCommand({ type: 'loadSampleSet', id: 'acoustic', sampleSet: SAMPLE_SET });
});

test.each([36, 45, 62, 83, 95])('note %i sounds at its pitch', (midi) => {
  playNote({ midi });
  expect(measureMidi(sliceAudio(rig.renderAudio(0.3), 0.1))).toBeCloseTo(midi, 1);
});

test('a note is audible in the block after its command', () => {
  playNote({ midi: 40 });
  expect(measurePeak(rig.renderAudio(0.002))).toBeGreaterThan(0.005);
});

test('a new note replaces the voice of its string', () => {
  playNote({ midi: 45 });
  rig.renderAudio(0.1);
  playNote({ midi: 51 });
  expect(measureMidi(sliceAudio(rig.renderAudio(0.2), 0.05))).toBeCloseTo(51, 1);
});

test('legato changes the pitch with no new attack', () => {
  playNote({ midi: 64 });
  const before = sliceAudio(rig.renderAudio(0.4), -0.05);
  playNote({ midi: 69, legato: true });
  const after = rig.renderAudio(0.1);
  expect(measureMidi(sliceAudio(after, 0.02))).toBeCloseTo(69, 1);
  expect(measurePeak(after)).toBeLessThan(1.3 * measurePeak(before));
});

test('a hammer-on sounds on a string that has died away', () => {
  playNote({ midi: 76 });
  rig.renderAudio(2.5);
  playNote({ midi: 78, legato: true });
  expect(measureRms(rig.renderAudio(0.1))).toBeGreaterThan(0.01);
});

test('damping fades to silence without a click', () => {
  playNote({ midi: 45 });
  rig.sendCommand({ type: 'dampString', string: 1, delayMs: 300 });
  const audio = rig.renderAudio(0.5);
  expect(measureLargestStep(sliceAudio(audio, 0.29))).toBeLessThan(
    measureLargestStep(sliceAudio(audio, 0.2, 0.29))
  );
  expect(measurePeak(sliceAudio(audio, 0.38))).toBe(0);
});

test('delayed notes start within 2 ms of their times', () => {
  [100, 333, 777].forEach((delayMs) => playNote({ midi: 64, delayMs, durMs: 50 }));
  const errorsMs = findOnsets(rig.renderAudio(1)).map((seconds, index) =>
    Math.abs(1000 * seconds - [100, 333, 777][index])
  );
  expect(errorsMs.map((errorMs) => errorMs < 2)).toEqual([true, true, true]);
});

test('dampAll drops notes that are still delayed', () => {
  playNote({ midi: 64, delayMs: 100 });
  rig.sendCommand({ type: 'dampAll' });
  expect(measurePeak(rig.renderAudio(0.3))).toBe(0);
});

test('six strings in unison at full velocity stay within full scale', () => {
  [1, 2, 3, 4, 5, 6].forEach((string) => playNote({ string, midi: 64, velocity: 127 }));
  expect(measurePeak(rig.renderAudio(0.2))).toBeCloseTo(0.97);
});

describe('capture', () => {
  function captureChunks(seconds) {
    const audio = rig.renderAudio(seconds);
    rig.sendCommand({ type: 'stopCapture' });
    rig.renderAudio(0.01);
    return { audio, chunks: rig.messages.filter(({ type }) => type === 'captureChunk') };
  }

  beforeEach(() => rig.sendCommand({ type: 'startCapture' }));

  test('the chunks hold the output without a gap', () => {
    playNote({ midi: 45 });
    const { audio, chunks } = captureChunks(1.2);
    const captured = chunks.flatMap(({ pcm }) => [...pcm]);
    const errors = audio.samples.map((sample, frame) => sample * 32767 - captured[frame]);
    expect(captured).toHaveLength(audio.samples.length);
    expect(measurePeak({ samples: errors })).toBeLessThanOrEqual(1);
  });

  test('a note that rings out ends when its sample does', () => {
    playNote({ midi: 85, delayMs: 200 });
    expect(captureChunks(2).chunks.flatMap(({ events }) => events)).toEqual([
      { tMs: 200, string: 1, fret: 0, midi: 85, velocity: 96 },
      { tMs: expect.closeTo(1700, -1), string: 1 },
    ]);
  });
});
