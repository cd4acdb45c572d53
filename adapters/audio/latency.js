import FFT from 'fft.js';

const CHIRP_SECONDS = 0.04;
const CHIRP_START_HZ = 600;
const CHIRP_END_HZ = 6000;
const CHIRP_AMPLITUDE = 0.08;
/** Noise and guitar notes correlate with the chirp by less than 0.25. */
const MIN_CORRELATION = 0.35;
export const PROBE_SECONDS = 0.6;

/** A short, quiet sweep with tapered ends. */
export function createChirp(sampleRate) {
  const frameCount = Math.round(CHIRP_SECONDS * sampleRate);
  const sweepHzPerSecond = (CHIRP_END_HZ - CHIRP_START_HZ) / CHIRP_SECONDS;
  return Float32Array.from({ length: frameCount }, (_, frame) => {
    const seconds = frame / sampleRate;
    const cycles = CHIRP_START_HZ * seconds + (sweepHzPerSecond * seconds ** 2) / 2;
    const taper = Math.min(1, 4 * Math.sin((Math.PI * frame) / frameCount));
    return CHIRP_AMPLITUDE * taper * Math.sin(2 * Math.PI * cycles);
  });
}

/** The cross-correlation of `signal` with `pattern` at each lag where the pattern fits. */
function crossCorrelate(signal, pattern) {
  const fft = new FFT(2 ** Math.ceil(Math.log2(signal.length)));
  const computeSpectrum = (samples) => {
    const padded = new Float32Array(fft.size);
    const spectrum = fft.createComplexArray();
    padded.set(samples);
    fft.realTransform(spectrum, padded);
    fft.completeSpectrum(spectrum);
    return spectrum;
  };
  const a = computeSpectrum(signal);
  const b = computeSpectrum(pattern);
  const product = fft.createComplexArray();
  for (let index = 0; index < product.length; index += 2) {
    product[index] = a[index] * b[index] + a[index + 1] * b[index + 1];
    product[index + 1] = a[index + 1] * b[index] - a[index] * b[index + 1];
  }
  const correlation = fft.createComplexArray();
  fft.inverseTransform(correlation, product);
  return fft.fromComplexArray(correlation).slice(0, signal.length - pattern.length + 1);
}

const computeNorm = (samples) => Math.sqrt(samples.reduce((sum, value) => sum + value * value, 0));

/** The frame at which `chirp` starts in `heard`, or null when it is not there. */
export function findChirpFrame(heard, chirp) {
  // A speaker or microphone may invert the signal.
  const magnitudes = crossCorrelate(heard, chirp).map(Math.abs);
  const frame = magnitudes.reduce((best, value, lag) => (value > magnitudes[best] ? lag : best), 0);
  const maxMagnitude =
    computeNorm(chirp) * computeNorm(heard.subarray(frame, frame + chirp.length));
  return magnitudes[frame] > MIN_CORRELATION * maxMagnitude ? frame : null;
}
