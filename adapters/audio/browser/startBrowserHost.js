import { createNanoEvents } from 'nanoevents';
import { createProcessorSource, PROCESSOR_NAME } from './createProcessorSource';
import { openBrowserInput } from './openBrowserInput';

const NOMINAL_SAMPLE_RATE = 48000;
// A touch unlocks audio when it lifts, a mouse button when it goes down.
const UNLOCK_EVENTS = ['pointerdown', 'pointerup', 'keydown'];

async function createMixerNode(context) {
  const url = URL.createObjectURL(new Blob([createProcessorSource()], { type: 'text/javascript' }));
  try {
    await context.audioWorklet.addModule(url);
  } finally {
    URL.revokeObjectURL(url);
  }
  return new AudioWorkletNode(context, PROCESSOR_NAME, { outputChannelCount: [1] });
}

export async function startBrowserHost({ bufferFrames }) {
  const emitter = createNanoEvents();
  const context = new AudioContext({ latencyHint: bufferFrames / NOMINAL_SAMPLE_RATE });
  const node = await createMixerNode(context);

  function resume() {
    if (context.state === 'running' || !navigator.userActivation.hasBeenActive) return;
    // This rejects if a change of buffer size closes the context first.
    context.resume().catch(() => {});
  }

  node.port.onmessage = ({ data }) => emitter.emit(data.type, data);
  node.connect(context.destination);
  context.onstatechange = () => {
    if (context.state === 'interrupted') emitter.emit('interruption');
  };
  UNLOCK_EVENTS.forEach((type) => window.addEventListener(type, resume));

  return {
    sampleRate: context.sampleRate,
    on: (type, listener) => emitter.on(type, listener),
    sendCommands: (commands) => node.port.postMessage(commands),
    sendSampleSet(command) {
      const buffers = Object.values(command.sampleSet.samples).map((pcm) => pcm.buffer);
      node.port.postMessage([command], buffers);
    },
    openInput: (onLost) => openBrowserInput(context, node, onLost),
    // A browser always reports interruptions.
    observeInterruptions() {},
    suspend: () => context.suspend(),
    resume,
    close() {
      UNLOCK_EVENTS.forEach((type) => window.removeEventListener(type, resume));
      return context.close();
    },
  };
}
