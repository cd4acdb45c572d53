import { PitchDetector } from 'pitchy';

/** @typedef {{ samples: Float32Array, sampleRate: number }} Audio */

export const convertMidiToHz = (midi) => 440 * 2 ** ((midi - 69) / 12);

/** Negative times count from the end. */
export const sliceAudio = ({ samples, sampleRate }, startSeconds, endSeconds = Infinity) => ({
  sampleRate,
  samples: samples.subarray(
    Math.round(startSeconds * sampleRate),
    Math.round(endSeconds * sampleRate)
  ),
});

/** The pitch as a fractional MIDI number. */
export function measureMidi({ samples, sampleRate }) {
  const detector = PitchDetector.forFloat32Array(samples.length);
  detector.clarityThreshold = 0.95;
  const [hz] = detector.findPitch(samples, sampleRate);
  return 69 + 12 * Math.log2(hz / 440);
}

export const measurePeak = ({ samples }) =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

export const measureRms = ({ samples }) =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

/** The amplitude of the sinusoid at `hz`, through a Hann window. */
export function measureAmplitude({ samples, sampleRate }, hz) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, frame) => {
    const windowed = sample * Math.sin((Math.PI * frame) / samples.length) ** 2;
    real += windowed * Math.cos((2 * Math.PI * hz * frame) / sampleRate);
    imaginary += windowed * Math.sin((2 * Math.PI * hz * frame) / sampleRate);
  });
  return (4 * Math.hypot(real, imaginary)) / samples.length;
}

/** The sample-to-sample differences. A click is a spike in them. */
export const differentiateAudio = ({ samples, sampleRate }) => ({
  sampleRate,
  samples: samples.subarray(1).map((sample, frame) => sample - samples[frame]),
});

/** The RMS frequency in Hz, which rises with treble. */
export const measureBrightness = (audio) =>
  (measureRms(differentiateAudio(audio)) / measureRms(audio)) * (audio.sampleRate / (2 * Math.PI));

/** The times, in seconds, at which sound starts after at least `gapSeconds` of silence. */
export function findOnsets({ samples, sampleRate }, { threshold = 0.005, gapSeconds = 0.01 } = {}) {
  const onsets = [];
  let lastLoudFrame = -Infinity;
  samples.forEach((sample, frame) => {
    if (Math.abs(sample) <= threshold) return;
    if (frame - lastLoudFrame > gapSeconds * sampleRate) onsets.push(frame / sampleRate);
    lastLoudFrame = frame;
  });
  return onsets;
}
