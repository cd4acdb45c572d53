import { readFileSync } from 'node:fs';

export function readSamplePcm(guitar, midi) {
  const bytes = new Uint8Array(readFileSync(`assets/samples/${guitar}/${midi}.wav`));
  return new Int16Array(bytes.buffer, 44);
}

export const readSampleAudio = (guitar, midi) => ({
  sampleRate: 32000,
  samples: new Float32Array(readSamplePcm(guitar, midi)).map((sample) => sample / 32768),
});
