import { addMode, convertDbToGain, filterSignal, measurePeak, scaleSignal } from './signal.mjs';
import { STRING_MEASUREMENTS } from './stringMeasurements.mjs';

const MAX_PARTIAL_HZ = 11000;
const MAX_PARTIAL_COUNT = 90;
const PICK_NOISE_SECONDS = 0.015;

const VOICINGS = {
  classical: { pickNoise: 0.45, pickHz: 1800, bodyHz: [102, 195], bodyLevel: 0.07, beating: 1 },
  acoustic: { pickNoise: 0.7, pickHz: 4000, bodyHz: [96, 171], bodyLevel: 0.11, beating: 0.9 },
  electric: { pickNoise: 0.25, pickHz: 3000, bodyHz: [], bodyLevel: 0, beating: 1.3 },
};

/** Level and decay of a partial. Above the measured ones, both fall with the partial number. */
function getMeasuredPartial({ levelsDb, decaySeconds }, number) {
  return {
    levelDb: levelsDb[number - 1] ?? levelsDb.at(-1) - 12 * Math.log2(number / levelsDb.length),
    decaySeconds: decaySeconds[number - 1] ?? (decaySeconds.at(-1) * decaySeconds.length) / number,
  };
}

/** Interpolates between the two nearest registers, so that the tone has no step along the neck. */
function interpolatePartial(guitar, midi, number) {
  const [low, middle, high] = STRING_MEASUREMENTS[guitar];
  const [lower, upper] = midi < middle.midi ? [low, middle] : [middle, high];
  const weight = Math.min(1, Math.max(0, (midi - lower.midi) / (upper.midi - lower.midi)));
  const interpolate = (from, to) => from + weight * (to - from);
  const lowerPartial = getMeasuredPartial(lower, number);
  const upperPartial = getMeasuredPartial(upper, number);
  return {
    inharmonicity: interpolate(lower.inharmonicity, upper.inharmonicity),
    levelDb: interpolate(lowerPartial.levelDb, upperPartial.levelDb),
    decaySeconds: 1 / interpolate(1 / lowerPartial.decaySeconds, 1 / upperPartial.decaySeconds),
  };
}

function addPartials(signal, { guitar, midi, sampleRate, random }) {
  const fundamentalHz = 440 * 2 ** ((midi - 69) / 12);
  const partialCount = Math.min(MAX_PARTIAL_COUNT, MAX_PARTIAL_HZ / fundamentalHz);
  const pluckPosition = random(0.13, 0.2);

  for (let number = 1; number <= partialCount; number++) {
    const { inharmonicity, levelDb, decaySeconds } = interpolatePartial(guitar, midi, number);
    // Stiffness sharpens upper partials. Tuning the second one true centers the perceived pitch.
    const stretch = Math.sqrt((1 + inharmonicity * number ** 2) / (1 + inharmonicity * 4));
    const combGain = 0.6 + 0.4 * Math.abs(Math.sin(Math.PI * number * pluckPosition));
    // The lowest partials carry the loudness, which has to stay even from note to note.
    const scatter = number <= 2 ? 0.4 : 1;
    const mode = {
      hz: number * fundamentalHz * stretch,
      amplitude: combGain * convertDbToGain(levelDb + scatter * random(-3, 3)),
      decaySeconds: decaySeconds * (1 + scatter * random(-0.3, 0.3)),
      phase: random(0, 2 * Math.PI),
    };
    addMode(signal, sampleRate, mode);

    // The string's second plane of vibration beats against the first and outlasts it.
    const maxDetuneHz = Math.min(1.6, mode.hz * 0.004);
    addMode(signal, sampleRate, {
      hz: mode.hz + Math.sign(random(-1, 1)) * random(0.5, 1) * maxDetuneHz,
      amplitude: mode.amplitude * random(0.08, 0.2) * VOICINGS[guitar].beating,
      decaySeconds: mode.decaySeconds * 1.3,
      phase: random(0, 2 * Math.PI),
    });
  }
}

function addAttack(signal, { guitar, midi, sampleRate, random }) {
  const { pickNoise, pickHz, bodyHz, bodyLevel } = VOICINGS[guitar];
  // Thin, short strings move less air, so the pick and the body stand out more.
  const level = measurePeak(signal) * Math.min(1.3, 2 ** ((midi - 70) / 20));
  const whiteNoise = signal.map(() => random(-1, 1));
  const noise = filterSignal(whiteNoise, sampleRate, { type: 'lowPass', hz: pickHz });
  const noiseGain = (level * pickNoise) / measurePeak(noise);
  noise.forEach((value, frame) => {
    signal[frame] += noiseGain * value * Math.exp(-frame / (PICK_NOISE_SECONDS * sampleRate));
  });
  for (const hz of bodyHz) {
    addMode(signal, sampleRate, { hz, amplitude: level * bodyLevel, decaySeconds: 0.25 });
  }
}

/** Renders one plucked note with a peak of 1. `random(min, max)` is the seeded generator. */
export function renderString(options) {
  const signal = new Float64Array(Math.round(options.seconds * options.sampleRate));
  addPartials(signal, options);
  addAttack(signal, options);
  return scaleSignal(signal, 1 / measurePeak(signal));
}
