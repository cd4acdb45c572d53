import { DSP_PARTS } from '../dsp/parts';

export const PROCESSOR_NAME = 'amberfret-mixer';

/** The AudioWorklet module. The class is text, because Babel would rewrite a real one. */
export function createProcessorSource() {
  const partSources = Object.entries(DSP_PARTS).map(([name, factory]) => `${name}: ${factory}`);
  return `
    const parts = { ${partSources.join(',\n')} };

    registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
      constructor() {
        super();
        this.mixer = parts.createMixer(sampleRate, parts, (message) => this.port.postMessage(message));
        this.port.onmessage = (event) => event.data.forEach(this.mixer.enqueueCommand);
      }

      process(inputs, outputs) {
        const output = outputs[0][0];
        this.mixer.renderBlock(inputs[0], output, output.length);
        return true;
      }
    });`;
}
