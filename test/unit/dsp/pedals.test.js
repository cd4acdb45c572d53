import fc from 'fast-check';
import { PEDAL_KINDS, PEDAL_PARAMS } from '../../../src/constants/pedals';
import { createRange } from '../../../src/utils/math';
import * as analysis from '../../support/analysis';
import { createMixerRig, createPedal, createSine, SAMPLE_RATE } from '../../support/mixerRig';

const {
  differentiateAudio,
  measureAmplitude,
  measureBrightness,
  measurePeak,
  measureRms,
  sliceAudio,
} = analysis;

/** Long enough for the input gain and the pedals to fade in. A whole number of blocks. */
const SETTLE_SECONDS = 0.2;
const getImpulse = (frame) => (frame === SETTLE_SECONDS * SAMPLE_RATE ? 0.5 : 0);

function createSettledRig(pedals, getInput) {
  const rig = createMixerRig(getInput);
  rig.sendCommand({ type: 'setInput', gain: 1, monitor: true });
  rig.sendCommand({ type: 'setPedals', pedals });
  rig.renderAudio(SETTLE_SECONDS);
  return rig;
}

const renderChain = (pedals, getInput, seconds = 0.5) =>
  createSettledRig(pedals, getInput).renderAudio(seconds);
const renderPedal = (kind, params, getInput, seconds) =>
  renderChain([createPedal(kind, params)], getInput, seconds);
const measureDifference = (a, b) =>
  measurePeak({ samples: a.samples.map((sample, frame) => sample - b.samples[frame]) });

/** Applies `measure` to each 20 ms, and returns the results as a 50 Hz signal. */
function trackMeasure(audio, measure) {
  const lastIndex = Math.floor((50 * audio.samples.length) / SAMPLE_RATE) - 1;
  const values = createRange(0, lastIndex).map((index) =>
    measure(sliceAudio(audio, index / 50, (index + 1) / 50))
  );
  return { samples: Float32Array.from(values), sampleRate: 50 };
}

function findStrongestRate(track) {
  const amplitudes = [1, 2, 3, 4, 5].map((hz) => measureAmplitude(track, hz));
  return amplitudes.indexOf(Math.max(...amplitudes)) + 1;
}

describe('overdrive', () => {
  const renderDriven = (params, hz = 220, amplitude = 0.05) =>
    renderPedal('overdrive', params, createSine(hz, amplitude));
  const measureRelative = (audio, hz, fundamentalHz = 220) =>
    measureAmplitude(audio, hz) / measureAmplitude(audio, fundamentalHz);

  test('drive adds harmonics', () => {
    expect(measureRelative(renderDriven({ drive: 0 }), 660)).toBeLessThan(0.01);
    expect(measureRelative(renderDriven({ drive: 1 }), 660)).toBeGreaterThan(0.2);
  });

  test('tone sets the brightness', () => {
    const [dark, bright] = [0, 1].map((tone) =>
      measureBrightness(renderDriven({ drive: 1, tone }))
    );
    expect(bright).toBeGreaterThan(1.3 * dark);
  });

  test('level sets the volume', () => {
    const [silent, half, full] = [0, 0.5, 1].map((level) => measureRms(renderDriven({ level })));
    expect(silent).toBe(0);
    expect(full).toBeGreaterThan(2 * half);
  });

  test('the speaker roll-off leaves 11 kHz far below a square wave', () => {
    expect(
      measureRelative(renderDriven({ drive: 1, tone: 1 }, 1000, 0.5), 11000, 1000)
    ).toBeLessThan(1 / 11 / 5);
  });

  test('aliases below 5 kHz stay 50 dB under a high note at full drive', () => {
    const audio = renderDriven({ drive: 1, tone: 1 }, 1319, 0.5);
    const aliases = [33, 35, 37, 39].map((harmonic) =>
      measureRelative(audio, Math.abs(SAMPLE_RATE - harmonic * 1319), 1319)
    );
    expect(20 * Math.log10(Math.max(...aliases))).toBeLessThan(-50);
  });
});

describe('delay', () => {
  test.each([20, 380, 1500])('a time of %i ms spaces the echoes', (time) => {
    const audio = renderPedal('delay', { time, feedback: 0.5, mix: 0.5 }, getImpulse, time / 400);
    expect(analysis.findOnsets(audio)).toEqual([0, time / 1000, time / 500]);
  });

  test('each echo is the previous one times feedback', () => {
    const { samples } = renderPedal('delay', { time: 100, feedback: 0.6 }, getImpulse);
    expect(samples[9600] / samples[4800]).toBeCloseTo(0.6);
  });

  test('mix balances the dry signal and the echo', () => {
    const { samples } = renderPedal('delay', { time: 100, mix: 0.2 }, getImpulse);
    expect(samples[0] / samples[4800]).toBeCloseTo(4);
  });
});

describe('chorus', () => {
  const trackPitch = (params) =>
    trackMeasure(
      renderPedal('chorus', { mix: 1, ...params }, createSine(440), 2),
      analysis.measureMidi
    );

  test.each([1, 4])('a rate of %i Hz sweeps the pitch at that rate', (rate) => {
    expect(findStrongestRate(trackPitch({ rate }))).toBe(rate);
  });

  test('depth scales the pitch sweep', () => {
    const [shallow, deep] = [0.25, 1].map((depth) =>
      measureAmplitude(trackPitch({ rate: 2, depth }), 2)
    );
    expect(deep / shallow).toBeCloseTo(4, 0);
  });

  test('a mix of 0 leaves the pitch steady', () => {
    expect(measureAmplitude(trackPitch({ rate: 2, mix: 0 }), 2)).toBeLessThan(0.001);
  });
});

describe('flanger', () => {
  const trackLevel = (params) =>
    trackMeasure(
      renderPedal('flanger', { feedback: 0, ...params }, createSine(100), 2),
      measureRms
    );

  test.each([1, 3])('a rate of %i Hz sweeps the notch at that rate', (rate) => {
    expect(findStrongestRate(trackLevel({ rate, depth: 0.5 }))).toBe(rate);
  });

  test('depth widens the sweep', () => {
    const [shallow, deep] = [0.1, 0.7].map((depth) =>
      measureAmplitude(trackLevel({ rate: 2, depth }), 2)
    );
    expect(deep).toBeGreaterThan(4 * shallow);
  });

  test.each([-0.8, 0.8])('a feedback of %d scales each repeat', (feedback) => {
    const { samples } = renderPedal('flanger', { depth: 0, feedback }, getImpulse);
    expect(samples[288] / samples[144]).toBeCloseTo(feedback);
  });
});

describe('reverb', () => {
  const renderTail = (params) => renderPedal('reverb', { mix: 1, ...params }, getImpulse, 1);
  const measureDecayDb = (tail) =>
    20 *
    Math.log10(measureRms(sliceAudio(tail, 0.1, 0.3)) / measureRms(sliceAudio(tail, 0.6, 0.8)));

  test('size lengthens the tail', () => {
    expect(measureDecayDb(renderTail({ size: 0, damping: 0 }))).toBeGreaterThan(50);
    expect(measureDecayDb(renderTail({ size: 1, damping: 0 }))).toBeLessThan(8);
  });

  test('damping darkens the tail', () => {
    const [bright, dark] = [0, 1].map((damping) =>
      measureBrightness(sliceAudio(renderTail({ damping }), 0.4))
    );
    expect(dark).toBeLessThan(bright / 3);
  });

  test('mix scales the tail', () => {
    const [quiet, loud] = [0.25, 0.5].map((mix) =>
      measureRms(sliceAudio(renderTail({ mix }), 0.1))
    );
    expect(loud / quiet).toBeCloseTo(2);
  });
});

describe('the chain', () => {
  test('order matters', () => {
    const pedals = [createPedal('overdrive'), createPedal('reverb')];
    const [forward, reversed] = [pedals, [...pedals].reverse()].map((chain) =>
      renderChain(chain, createSine(220))
    );
    expect(measureDifference(forward, reversed)).toBeGreaterThan(0.02);
  });

  test.each(PEDAL_KINDS)('a %s that is off leaves the signal unchanged', (kind) => {
    const bypassed = renderChain([{ ...createPedal(kind), enabled: false }], createSine(220));
    expect(measureDifference(bypassed, renderChain([], createSine(220)))).toBe(0);
  });

  test('eight pedals at extreme settings stay finite and within full scale', () => {
    const arbitraryPedal = fc.constantFrom(...PEDAL_KINDS).chain((kind) => {
      const extremes = Object.entries(PEDAL_PARAMS[kind]).map(([name, { min, max }]) => [
        name,
        fc.constantFrom(max, max, min),
      ]);
      return fc.record({
        kind: fc.constant(kind),
        params: fc.record(Object.fromEntries(extremes)),
      });
    });
    const property = fc.property(
      fc.array(arbitraryPedal, { minLength: 8, maxLength: 8 }),
      (settings) => {
        const pedals = settings.map(({ kind, params }, index) => createPedal(kind, params, index));
        return measurePeak(renderChain(pedals, createSine(1000, 1), 0.6)) <= 1;
      }
    );
    fc.assert(property, { numRuns: 40 });
  });
});

describe('changes make no click', () => {
  // A jump of d in the signal shows as d here. The test tone itself measures 0.00005.
  const MAX_CURVATURE = 0.004;

  function measureChangeCurvature(before, after) {
    const rig = createSettledRig(before, createSine(113));
    rig.sendCommand({ type: 'setPedals', pedals: after, delayMs: 452 });
    return measurePeak(differentiateAudio(differentiateAudio(rig.renderAudio(1))));
  }

  // Hard clipping has sharp corners of its own, which would hide a click.
  const createMildPedal = (kind, params) =>
    createPedal(kind, kind === 'overdrive' ? { drive: 0.3, ...params } : params);
  const knobs = PEDAL_KINDS.flatMap((kind) =>
    Object.entries(PEDAL_PARAMS[kind]).map(([name, param]) => ({ kind, name, ...param }))
  );

  test.each(knobs)('turning $kind $name', ({ kind, name, min, max }) => {
    const values = name === 'drive' ? [min, 0.6] : [min, max];
    const [before, after] = values.map((value) => [createMildPedal(kind, { [name]: value })]);
    expect(measureChangeCurvature(before, after)).toBeLessThan(MAX_CURVATURE);
  });

  test.each(PEDAL_KINDS)('switching a %s on and off', (kind) => {
    const enabled = [createMildPedal(kind)];
    const disabled = [{ ...enabled[0], enabled: false }];
    expect(measureChangeCurvature(disabled, enabled)).toBeLessThan(MAX_CURVATURE);
    expect(measureChangeCurvature(enabled, disabled)).toBeLessThan(MAX_CURVATURE);
  });

  test('reordering, adding and removing', () => {
    const pedals = PEDAL_KINDS.map((kind) => createMildPedal(kind));
    expect(measureChangeCurvature(pedals, [...pedals].reverse())).toBeLessThan(MAX_CURVATURE);
    expect(measureChangeCurvature([], pedals)).toBeLessThan(MAX_CURVATURE);
    expect(measureChangeCurvature(pedals, [])).toBeLessThan(MAX_CURVATURE);
  });
});
