/** Adds an exponentially decaying sine to `signal`. `decaySeconds` is the T60. */
export function addMode(signal, sampleRate, { hz, amplitude, decaySeconds, phase = 0 }) {
  const decayPerFrame = 10 ** (-3 / (decaySeconds * sampleRate));
  const radiansPerFrame = (2 * Math.PI * hz) / sampleRate;
  let level = amplitude;
  for (let frame = 0; frame < signal.length && level > 1e-7; frame++) {
    signal[frame] += level * Math.sin(phase + radiansPerFrame * frame);
    level *= decayPerFrame;
  }
}

/** A two-pole state-variable filter. `type` is 'lowPass', 'bandPass' or 'highPass'. */
export function filterSignal(signal, sampleRate, { type, hz, q = Math.SQRT1_2 }) {
  const gain = Math.tan((Math.PI * hz) / sampleRate);
  let bandState = 0;
  let lowState = 0;
  return signal.map((input) => {
    const highPass = (input - (1 / q + gain) * bandState - lowState) / (1 + gain / q + gain * gain);
    const bandPass = gain * highPass + bandState;
    const lowPass = gain * bandPass + lowState;
    bandState = gain * highPass + bandPass;
    lowState = gain * bandPass + lowPass;
    return { lowPass, bandPass, highPass }[type];
  });
}

export const convertDbToGain = (db) => 10 ** (db / 20);

export const measurePeak = (signal) =>
  signal.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);

export const measureRms = (signal) =>
  Math.sqrt(signal.reduce((sum, value) => sum + value * value, 0) / signal.length);

export const scaleSignal = (signal, gain) => signal.map((value) => value * gain);
