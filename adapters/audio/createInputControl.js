import { createTaskQueue } from '../../src/utils/createTaskQueue';
import { createChirp, findChirpFrame, PROBE_SECONDS } from './latency';

// Neither Android nor Chromium reliably reports an unplug, and Android reopens the built-in microphone.
const DEVICE_POLL_INTERVAL_MS = 50;

/** The live input half of an AudioSession. */
export function createInputControl({ host, sendRequest, onInputLost }) {
  // Opening and closing run in turn, so that a close during an open still releases the microphone.
  const enqueueTask = createTaskQueue();
  let input = null;

  function setInputOptions({ gainDb, monitor }) {
    if (input) host.sendCommands([{ type: 'setInput', gain: 10 ** (gainDb / 20), monitor }]);
  }

  async function releaseInput() {
    if (!input) return;
    const releasedInput = input;
    input = null;
    host.sendCommands([{ type: 'closeInput' }]);
    await releasedInput.close();
  }

  function handleInputLost() {
    return enqueueTask(async () => {
      if (!input) return;
      const release = releaseInput();
      onInputLost();
      await release;
    });
  }

  async function pollDevice(polledInput) {
    const isConnected = await polledInput.isConnected().catch(() => false);
    if (input !== polledInput) return;
    if (isConnected) setTimeout(() => pollDevice(polledInput), DEVICE_POLL_INTERVAL_MS);
    else await handleInputLost();
  }

  async function acquireInput() {
    await releaseInput();
    input = await host.openInput(handleInputLost);
    if (!input) return null;
    setInputOptions({ gainDb: 0, monitor: false });
    pollDevice(input);
    return input.device;
  }

  async function measureLatency() {
    const chirp = createChirp(host.sampleRate);
    const frameCount = Math.round(PROBE_SECONDS * host.sampleRate);
    // The delay lets a newly opened input start to deliver samples.
    const heard = await sendRequest({ type: 'probeLatency', chirp, frameCount, delayMs: 200 });
    const chirpFrame = heard ? findChirpFrame(heard, chirp) : null;
    if (chirpFrame !== null) {
      return { ms: Math.round((chirpFrame * 1000) / host.sampleRate), isEstimate: false };
    }
    const estimatedMs = input?.estimateLatencyMs();
    return estimatedMs ? { ms: Math.round(estimatedMs), isEstimate: true } : null;
  }

  return {
    openInput: () => enqueueTask(acquireInput),
    closeInput: () => enqueueTask(releaseInput),
    setInputOptions,
    measureLatency,
  };
}
