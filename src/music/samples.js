export const SAMPLE_RATE = 32000;

/** Every third semitone over the neck, and every sixth beyond it for tunings and transposition. */
export const SAMPLE_MIDIS = [
  22, 28, 34, 40, 43, 46, 49, 52, 55, 58, 61, 64, 67, 70, 73, 76, 79, 82, 85, 91, 97, 103,
];

/** 3.5 s at MIDI 40, falling to 1.5 s at MIDI 85. The rarely played extremes are shorter. */
export function getSampleSeconds(sampleMidi) {
  if (sampleMidi < 34) return 2.5;
  if (sampleMidi > 85) return 1.2;
  return Math.min(3.5, 3.5 - (2 * (sampleMidi - 40)) / 45);
}

/** selectSample(45) => { sampleMidi: 46, rate: 0.944 } */
export function selectSample(midi, sampleMidis = SAMPLE_MIDIS) {
  const sampleMidi = sampleMidis.reduce((nearest, candidate) =>
    Math.abs(candidate - midi) < Math.abs(nearest - midi) ? candidate : nearest
  );
  return { sampleMidi, rate: 2 ** ((midi - sampleMidi) / 12) };
}

/** Linear gain for a MIDI velocity: 127 => 1; 64 => 0.36 */
export const getVelocityGain = (velocity) => (velocity / 127) ** 1.5;
