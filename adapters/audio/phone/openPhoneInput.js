import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { INPUT_SESSION, PLAYBACK_SESSION } from './sessionOptions';

// iOS reports AVAudioSession port types. Android reports AudioDeviceInfo types, mostly by number:
// 5 and 6 are line inputs, and 11, 12 and 22 are USB.
const EXTERNAL_CATEGORIES = [
  'USBAudio',
  'LineIn',
  'MicrophoneWired',
  'Wired Headset',
  ...[5, 6, 11, 12, 22].map((type) => `Other (${type})`),
];
const BUILT_IN_CATEGORIES = ['MicrophoneBuiltIn', 'Built-in Mic'];

const isExternal = (device) => EXTERNAL_CATEGORIES.includes(device.category);
const isBuiltIn = (device) => BUILT_IN_CATEGORIES.includes(device.category);
const listInputDevices = async () => (await AudioManager.getDevicesInfo()).availableInputs;

async function selectDevice() {
  const devices = await listInputDevices();
  const device = devices.find(isExternal) ?? devices.find(isBuiltIn) ?? devices[0];
  // Android ignores this call and routes to a wired or USB input by itself.
  if (device) await AudioManager.setInputDevice(device.id);
  return device;
}

export async function openPhoneInput({ context, mixerNode, ensureRunning, onLost }) {
  // An adapter node connects only once, so each opening has its own.
  const adapter = context.createRecorderAdapter();
  const recorder = new AudioRecorder();

  async function close() {
    recorder.clearOnError();
    await recorder.stop();
    recorder.disconnect();
    adapter.disconnect();
    AudioManager.setAudioSessionOptions(PLAYBACK_SESSION);
  }

  async function startRecorder() {
    recorder.connect(adapter);
    adapter.connect(mixerNode);
    // Input that queues up before the context runs would stay as latency.
    await ensureRunning();
    const result = await recorder.start();
    if (result.status === 'error') throw new Error(`Recorder start failed: ${result.message}`);
    recorder.onError(onLost);
  }

  try {
    AudioManager.setAudioSessionOptions(INPUT_SESSION);
    await AudioManager.setAudioSessionActivity(true);
    const device = await selectDevice();
    if (!device) {
      await close();
      return null;
    }
    await startRecorder();
    return {
      device: { name: device.name, isExternal: isExternal(device) },
      isConnected: async () => (await listInputDevices()).some(({ id }) => id === device.id),
      // The library reports no system latency.
      estimateLatencyMs: () => null,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
