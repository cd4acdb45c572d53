// react-native-audio-api 0.13, with the behavior of its native code that the phone host relies on.
import { transferWorklet } from './workletRuntime';

const BLOCK_FRAMES = 128;
const SAMPLE_RATE = 48000;

export const hardware = {
  reset() {
    Object.assign(hardware, {
      context: null,
      recorder: null,
      inputs: [],
      isInCall: false,
      sessionOptions: {},
      observesInterruptions: false,
      interruptionListener: null,
      output: [],
      getInputSample: () => 0,
    });
  },

  /** Runs the audio thread for `seconds`, and returns what the right channel played. */
  async renderAudio(seconds) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    const firstFrame = hardware.output.length;
    while (hardware.output.length - firstFrame < seconds * SAMPLE_RATE) {
      hardware.output.push(...hardware.context.renderBlock());
      await Promise.resolve();
    }
    return {
      samples: Float32Array.from(hardware.output.slice(firstFrame)),
      sampleRate: SAMPLE_RATE,
    };
  },

  beginInterruption() {
    hardware.isInCall = true;
    hardware.context.state = 'suspended';
    if (hardware.observesInterruptions) hardware.interruptionListener({ type: 'began' });
  },
};

function createNode(fields) {
  const node = {
    target: null,
    connect: (target) => (node.target = target),
    disconnect: () => (node.target = null),
    ...fields,
  };
  return node;
}

export class AudioContext {
  sampleRate = SAMPLE_RATE;
  state = 'suspended';
  destination = {};

  constructor() {
    hardware.context = this;
  }

  createWorkletProcessingNode(worklet) {
    this.workletNode = createNode({ process: transferWorklet(worklet) });
    return this.workletNode;
  }

  createConstantSource() {
    this.source = createNode({
      offset: { value: 1 },
      start: () => {
        if (this.state === 'suspended') this.requestStart();
        this.isSourcePlaying = true;
      },
      stop: () => (this.isSourcePlaying = false),
    });
    return this.source;
  }

  createRecorderAdapter = () => createNode({ wasConnected: false });
  suspend = async () => (this.state = 'suspended');
  close = async () => (this.state = 'closed');

  /** As on Android, the stream reports "suspended" while it starts and refuses a second request. */
  requestStart() {
    if (this.isStarting) this.isBroken = true;
    if (this.isBroken || hardware.isInCall) throw new Error('Failed to resume audio context.');
    this.isStarting = true;
    setTimeout(() => {
      this.isStarting = false;
      if (!this.isBroken) this.state = 'running';
    }, 0);
  }

  async resume() {
    if (this.state !== 'running') this.requestStart();
  }

  renderBlock() {
    const { workletNode, source } = this;
    const outputs = [new Float32Array(BLOCK_FRAMES), new Float32Array(BLOCK_FRAMES)];
    const isFed = this.isSourcePlaying && source.target === workletNode;
    if (this.state !== 'running' || !isFed || workletNode.target !== this.destination)
      return outputs[1];

    const hasInput = hardware.recorder?.adapter?.target === workletNode;
    const input = new Float32Array(BLOCK_FRAMES).map(
      (_, frame) =>
        source.offset.value +
        (hasInput ? hardware.getInputSample(hardware.output.length + frame) : 0)
    );
    workletNode.process([input, input], outputs, BLOCK_FRAMES);
    return outputs[1];
  }
}

export class AudioRecorder {
  connect(adapter) {
    if (adapter.wasConnected)
      throw new Error('RecorderAdapterNode cannot be connected more than once');
    adapter.wasConnected = true;
    this.adapter = adapter;
  }

  disconnect() {
    this.adapter = null;
  }

  async start() {
    if (hardware.sessionOptions.iosCategory !== 'playAndRecord')
      return { status: 'error', message: 'No input in this category' };
    hardware.recorder = this;
    return { status: 'success' };
  }

  async stop() {
    hardware.recorder = null;
    return { status: 'success' };
  }

  onError() {}

  clearOnError() {}
}

export const AudioManager = {
  setAudioSessionOptions: (options) => (hardware.sessionOptions = options),
  async setAudioSessionActivity() {},
  async setInputDevice() {},
  // As on Android, an unplug raises no event and the recorder keeps running.
  getDevicesInfo: async () => ({ availableInputs: hardware.inputs, currentInputs: [] }),
  observeAudioInterruptions: (isEnabled) => (hardware.observesInterruptions = isEnabled),
  addSystemEventListener(name, listener) {
    if (name === 'interruption') hardware.interruptionListener = listener;
    return { remove() {} };
  },
};
