import { SAMPLE_MIDIS } from '../../src/music/samples';
import { createRange } from '../../src/utils/math';
import {
  convertMidiToHz,
  measureAmplitude,
  measureMidi,
  measurePeak,
  measureRms,
  sliceAudio,
} from '../support/analysis';
import { readSampleAudio, readSamplePcm } from '../support/readSample';

const GUITARS = ['classical', 'acoustic', 'electric', 'overdrive'];
const NECK_MIDIS = SAMPLE_MIDIS.filter((midi) => midi >= 40 && midi <= 85);

const computeSum = (values) => values.reduce((sum, value) => sum + value);
const measureSet = (guitar, measure) =>
  computeSum(
    NECK_MIDIS.map((midi) => measure(sliceAudio(readSampleAudio(guitar, midi), 0, 0.5), midi))
  ) / NECK_MIDIS.length;

test('the four sets take at most 14 MB', () => {
  const sizes = GUITARS.flatMap((guitar) =>
    SAMPLE_MIDIS.map((midi) => readSamplePcm(guitar, midi).buffer.byteLength)
  );
  expect(computeSum(sizes)).toBeLessThan(14e6);
});

test.each(GUITARS)('every %s sample on the neck is within 10 cents of its note', (guitar) => {
  for (const midi of NECK_MIDIS) {
    const measuredMidi = measureMidi(sliceAudio(readSampleAudio(guitar, midi), 0.1, 0.4));
    expect(Math.abs(measuredMidi - midi)).toBeLessThan(0.1);
  }
});

test.each(GUITARS)('every %s sample starts within 1 ms and ends in silence', (guitar) => {
  for (const midi of SAMPLE_MIDIS) {
    const audio = readSampleAudio(guitar, midi);
    expect(measurePeak(sliceAudio(audio, 0, 0.001))).toBeGreaterThan(measurePeak(audio) / 100);
    expect(measurePeak(sliceAudio(audio, -0.005))).toBeLessThan(measurePeak(audio) / 1000);
  }
});

test('the sets match in loudness within 3 dB', () => {
  const levels = GUITARS.map((guitar) => measureSet(guitar, measureRms));
  expect(20 * Math.log10(Math.max(...levels) / Math.min(...levels))).toBeLessThan(3);
});

/** The mean level of each of the first 12 partials over the neck, in dB. */
const measurePartials = (guitar) =>
  createRange(1, 12).map((number) =>
    measureSet(
      guitar,
      (audio, midi) =>
        20 *
        Math.log10(measureAmplitude(sliceAudio(audio, 0.03, 0.08), number * convertMidiToHz(midi)))
    )
  );

const PARTIAL_LEVELS = Object.fromEntries(
  GUITARS.map((guitar) => [guitar, measurePartials(guitar)])
);

test.each(GUITARS.flatMap((a, index) => GUITARS.slice(index + 1).map((b) => [a, b])))(
  'the partials of %s and %s differ by more than 4 dB on average',
  (a, b) => {
    const differences = PARTIAL_LEVELS[a].map((level, index) =>
      Math.abs(level - PARTIAL_LEVELS[b][index])
    );
    expect(computeSum(differences) / differences.length).toBeGreaterThan(4);
  }
);
