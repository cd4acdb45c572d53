import { Platform, TurboModuleRegistry } from 'react-native';
import { createPlatformAudioEngine } from '../../adapters/audio';
import { PEDAL_KINDS } from '../../src/constants/pedals';
import { hardware } from '../fakes/audioApi';
import { measureMidi, measurePeak, sliceAudio } from '../support/analysis';
import { createPedal, createSine } from '../support/mixerRig';
import { readSamplePcm } from '../support/readSample';

jest.mock('react-native-audio-api', () => require('../fakes/audioApi'));
jest.mock('react-native-worklets', () => require('../fakes/workletRuntime'));

const BUILT_IN = {
  id: '1',
  name: 'Phone',
  category: Platform.select({ ios: 'MicrophoneBuiltIn', android: 'Built-in Mic' }),
};
const INTERFACE = {
  id: '2',
  name: 'Guitar interface',
  category: Platform.select({ ios: 'USBAudio', android: 'Other (11)' }),
};

const createNote = (string) => ({
  string,
  fret: 0,
  midi: 55,
  velocity: 96,
  sampleSetId: 'acoustic',
  sampleMidi: 55,
  rate: 1,
  gain: 0.5,
});
const renderPeak = async () => measurePeak(await hardware.renderAudio(0.05));

let session;

beforeEach(async () => {
  hardware.reset();
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce({});
  session = await createPlatformAudioEngine().start();
  session.loadSampleSet('acoustic', {
    sampleRate: 32000,
    samples: { 55: readSamplePcm('acoustic', 55) },
  });
});

afterEach(() => session.close());

test('without the native module there is no engine', () => {
  TurboModuleRegistry.get.mockReturnValueOnce(null);
  expect(createPlatformAudioEngine()).toBeNull();
});

test('the session ignores the silent switch before the first note', () => {
  expect(hardware.sessionOptions.iosCategory).toBe('playback');
});

test('the DSP core plays a note from its worklet source text', async () => {
  session.playNotes([createNote(3)]);
  expect(measureMidi(sliceAudio(await hardware.renderAudio(0.2), 0.05))).toBeCloseTo(55, 1);
});

test('all five pedals run from their worklet source text', async () => {
  session.setPedals(PEDAL_KINDS.map((kind) => createPedal(kind)));
  session.playNotes([{ ...createNote(3), durMs: 50 }]);
  expect(measurePeak(sliceAudio(await hardware.renderAudio(0.5), 0.3))).toBeGreaterThan(0.005);
});

test('six commands within one block each arrive once, in order', async () => {
  const events = [];
  session.startCapture((chunk) => events.push(...chunk.events));
  [6, 5, 4, 3, 2, 1].forEach((string) => session.playNotes([createNote(string)]));
  await hardware.renderAudio(0.6);
  expect(events.map((event) => event.string)).toEqual([6, 5, 4, 3, 2, 1]);
});

test('an exception stays inside the audio callback, and the next note sounds', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  session.playNotes([{ ...createNote(3), sampleSetId: 'missing' }]);
  await hardware.renderAudio(0.01);
  session.playNotes([createNote(3)]);
  expect(await renderPeak()).toBeGreaterThan(0.02);
  expect(errorSpy).toHaveBeenCalledWith(expect.stringContaining('Audio thread failed'));
});

test('a phone call during a take is reported', () => {
  const onInterruption = jest.fn();
  session.on('interruption', onInterruption);
  session.startCapture(() => {});
  hardware.beginInterruption();
  expect(onInterruption).toHaveBeenCalledTimes(1);
});

test('two quick notes after a phone call restart the sound', async () => {
  hardware.beginInterruption();
  hardware.isInCall = false;
  session.playNotes([createNote(3)]);
  session.playNotes([createNote(4)]);
  expect(await renderPeak()).toBeGreaterThan(0.02);
});

test('notes played during a phone call do not sound after it', async () => {
  hardware.beginInterruption();
  session.playNotes([createNote(3)]);
  await renderPeak();
  hardware.isInCall = false;
  session.resume();
  expect(await renderPeak()).toBe(0);
  expect(hardware.context.state).toBe('running');
});

describe('live input', () => {
  beforeEach(() => {
    hardware.inputs = [BUILT_IN, INTERFACE];
    hardware.getInputSample = createSine(220);
  });

  test('an interface is preferred to the built-in microphone', async () => {
    expect(await session.openInput()).toEqual({ name: 'Guitar interface', isExternal: true });
  });

  test('an input of unknown type counts as built in', async () => {
    hardware.inputs = [{ ...INTERFACE, category: 'Other (18)' }];
    expect(await session.openInput()).toMatchObject({ isExternal: false });
  });

  test('the input is silent until the monitor is on', async () => {
    await session.openInput();
    await hardware.renderAudio(0.002);
    expect(await renderPeak()).toBe(0);
    session.setInputOptions({ gainDb: 0, monitor: true });
    expect(await renderPeak()).toBeCloseTo(0.2);
  });

  test('an unannounced unplug closes the input and leaves the built-in microphone unheard', async () => {
    await session.openInput();
    session.setInputOptions({ gainDb: 0, monitor: true });
    hardware.inputs = [BUILT_IN];
    await new Promise((resolve) => session.on('inputLost', resolve));
    session.setInputOptions({ gainDb: 0, monitor: true });
    expect(await renderPeak()).toBe(0);
    expect(hardware.recorder).toBeNull();
  });

  test('a close during the opening still releases the microphone', async () => {
    await Promise.all([session.openInput(), session.closeInput()]);
    expect([hardware.recorder, hardware.sessionOptions.iosCategory]).toEqual([null, 'playback']);
  });

  test.each([
    [
      'a loop of 18 ms',
      (frame) => 0.3 * (hardware.output[frame - 18 * 48] ?? 0),
      { ms: 18, isEstimate: false },
    ],
    ['no loop', createSine(220), null],
  ])('the latency measurement with %s', async (_, getInputSample, expected) => {
    hardware.getInputSample = getInputSample;
    await session.openInput();
    const [latency] = await Promise.all([session.measureLatency(), hardware.renderAudio(1)]);
    expect(latency).toEqual(expected);
  });
});
