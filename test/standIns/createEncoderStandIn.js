import { writeBytes } from '../../src/services/files/fileStore';

const STEP_COUNT = 4;

/** An Encoder that writes one byte per progress step. While `shouldFail` is set, it fails halfway. */
export function createEncoderStandIn() {
  const encoder = {
    shouldFail: false,
    async encode(wavPath, format, onProgress, signal) {
      const outputPath = wavPath.replace(/wav$/, format);
      for (let step = 0; step < STEP_COUNT; step++) {
        if (signal.aborted) throw new Error('Encoding was aborted');
        if (encoder.shouldFail && step === STEP_COUNT / 2)
          throw new Error('Stand-in encoder failure');
        await writeBytes(outputPath, step, Uint8Array.of(step));
        onProgress((step + 1) / STEP_COUNT);
      }
      return outputPath;
    },
  };
  return encoder;
}
