import { DSP_PARTS } from '../../adapters/audio/dsp/parts';
import { getDefaultParams } from '../../src/constants/pedals';

export const SAMPLE_RATE = 48000;
const BLOCK_FRAMES = 128;

export const createSine =
  (hz, amplitude = 0.2) =>
  (frame) =>
    amplitude * Math.sin((2 * Math.PI * hz * frame) / SAMPLE_RATE);

export const createPedal = (kind, params = {}, id = kind) => ({
  id,
  kind,
  enabled: true,
  params: { ...getDefaultParams(kind), ...params },
});

/** The DSP core, rendered offline. `getInput(frame)` is the live input signal. */
export function createMixerRig(getInput = () => 0) {
  const messages = [];
  const mixer = DSP_PARTS.createMixer(SAMPLE_RATE, DSP_PARTS, (message) => messages.push(message));
  let renderedFrames = 0;

  function renderAudio(seconds) {
    const samples = new Float32Array(
      BLOCK_FRAMES * Math.ceil((seconds * SAMPLE_RATE) / BLOCK_FRAMES)
    );
    for (let offset = 0; offset < samples.length; offset += BLOCK_FRAMES) {
      const input = new Float32Array(BLOCK_FRAMES).map((_, frame) =>
        getInput(renderedFrames + frame)
      );
      mixer.renderBlock([input], samples.subarray(offset, offset + BLOCK_FRAMES), BLOCK_FRAMES);
      renderedFrames += BLOCK_FRAMES;
    }
    return { samples, sampleRate: SAMPLE_RATE };
  }

  return { messages, sendCommand: mixer.enqueueCommand, renderAudio };
}
