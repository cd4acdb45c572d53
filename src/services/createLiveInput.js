import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { createStore } from '../utils/createStore';

/**
 * Opens the input of an AudioSession with its safeguards. `state.status` is 'opening', 'denied',
 * 'noDevice', 'failed', 'unplugged' or 'active'. An active state also has `device`, `monitor` and,
 * once measured, `latency`.
 */
export function createLiveInput(session, audioSettings) {
  const state = createStore({ status: 'opening' });
  /** Aborted when the input is closed or opened again. */
  let attempt = new AbortController();

  const updateState = (changes) => state.setState({ ...state.getState(), ...changes });
  const sendOptions = () =>
    session.setInputOptions({
      gainDb: audioSettings.getState().inputGainDb,
      monitor: state.getState().monitor,
    });

  function handleInputLost() {
    attempt.abort();
    state.setState({ status: 'unplugged' });
  }

  async function activateDevice(device, signal) {
    // A built-in microphone hears the speaker, so it always starts muted.
    const monitor = device.isExternal && audioSettings.getState().monitor;
    state.setState({ status: 'active', device, monitor });
    sendOptions();
    const latency = await session.measureLatency();
    if (signal.aborted) return;
    updateState({ latency });
    audioSettings.updateFields({ lastLatencyMs: latency?.ms ?? null });
  }

  async function openDevice(signal) {
    signal.addEventListener('abort', session.on('inputLost', handleInputLost));
    const device = await session.openInput();
    if (signal.aborted) return;
    if (device) await activateDevice(device, signal);
    else state.setState({ status: 'noDevice' });
  }

  async function openInput(checkPermission) {
    attempt.abort();
    attempt = new AbortController();
    const { signal } = attempt;
    state.setState({ status: 'opening' });
    try {
      await session.closeInput();
      const { granted } = await checkPermission();
      if (signal.aborted) return;
      if (granted) await openDevice(signal);
      else state.setState({ status: 'denied' });
    } catch {
      if (!signal.aborted) state.setState({ status: 'failed' });
    }
  }

  return {
    state,
    open: () => openInput(requestRecordingPermissionsAsync),

    /** For a return to the foreground. Android's prompt leaves the foreground, so asking would loop. */
    async reopen() {
      if (state.getState().status !== 'unplugged') await openInput(getRecordingPermissionsAsync);
    },

    close() {
      attempt.abort();
      return session.closeInput();
    },

    setMonitor(monitor) {
      updateState({ monitor });
      if (state.getState().device.isExternal) audioSettings.updateFields({ monitor });
      sendOptions();
    },

    setGain(inputGainDb) {
      audioSettings.updateFields({ inputGainDb });
      sendOptions();
    },
  };
}
