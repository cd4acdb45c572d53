import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import * as positions from '../../src/music/positions';
import { disk } from '../fakes/disk';
import { audioSystem } from '../fakes/expoAudio';
import { createBillingStandIn } from '../standIns/createBillingStandIn';
import { createTokenStoreStandIn } from '../standIns/createTokenStoreStandIn';
import { loadFrozenData } from '../support/frozenData';
import { pressControl, renderApp, settleApp } from '../support/renderApp';

jest.useFakeTimers();

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await settleApp();
}

test.each([
  ['', 'A guitar in your pocket'],
  ['play', 'Let ring'],
  ['lessons', 'Andalusian cadence'],
  ['lessons/open-strings', 'Your turn'],
  ['lessons/unknown', 'There is no such lesson'],
  ['live', 'Stand-in interface'],
  ['recordings', 'No sessions yet'],
  ['recordings/unknown', 'This session was deleted'],
  ['settings', "This device's system sets the buffer size."],
  ['vip', 'The store is not available in this build.'],
])('/%s renders without an error or a warning', async (path, text) => {
  const logSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  await renderApp(path);
  expect(screen.getByText(text)).toBeOnTheScreen();
  logSpies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});

test('after a render error, the way back leads to Home', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const positionSpy = jest.spyOn(positions, 'listPositions').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await renderApp('play');
  await pressText('Back to Home');
  await settleApp();
  [errorSpy, positionSpy].forEach((spy) => spy.mockRestore());
  expect(screen.getByTestId('open-play')).toBeOnTheScreen();
});

describe('without an engine', () => {
  test.each(['open-pedalboard', 'record'])(
    '%s says that it needs the full build',
    async (testId) => {
      await renderApp('play', { audioEngine: null });
      await pressControl(testId);
      expect(screen.getByText(/need the full build/)).toBeOnTheScreen();
    }
  );

  test('Live Input says so and asks for no permission', async () => {
    await renderApp('live', { audioEngine: null });
    expect(screen.getByText('This needs the full build')).toBeOnTheScreen();
    expect(audioSystem.promptCount).toBe(0);
  });
});

describe('Live Input', () => {
  test('a permission granted in the system settings opens the input without a second prompt', async () => {
    audioSystem.isMicrophoneGranted = false;
    const { session, setAppState } = await renderApp('live');
    await pressText('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(session.isInputOpen).toBe(false);

    await setAppState('background');
    audioSystem.isMicrophoneGranted = true;
    await setAppState('active');
    expect([session.isInputOpen, audioSystem.promptCount]).toEqual([true, 1]);
  });

  test('an unknown latency reads "not measured"', async () => {
    await renderApp('live');
    expect(screen.getByTestId('latency')).toHaveTextContent('not measured');
  });

  test('the background releases the microphone and saves the take', async () => {
    const { session, setAppState } = await renderApp('live');
    await pressControl('record');
    await setAppState('background');
    expect(session.isInputOpen).toBe(false);
    expect(screen.getByText('Saved to Recordings.')).toBeOnTheScreen();
  });
});

describe('a stored recording', () => {
  beforeEach(() => loadFrozenData(1));

  test('it plays with pitch correction and leaves the audio session active', async () => {
    await renderApp('recordings/take-1');
    await pressControl('toggle-playback');
    expect([...audioSystem.players]).toMatchObject([
      {
        source: '/document/recordings/take-1.wav',
        playing: true,
        shouldCorrectPitch: true,
        options: { keepAudioSessionActive: true },
      },
    ]);
  });

  test('a failed export offers a retry, which ends in the share sheet', async () => {
    const { encoder } = await renderApp('recordings/take-1');
    encoder.shouldFail = true;
    await pressControl('export');
    await pressControl('option-mp3');
    encoder.shouldFail = false;
    await pressText('Try again');
    expect(shareAsync).toHaveBeenCalledWith('/cache/shared/take-1.mp3/Canción 🎸.mp3', {
      mimeType: 'audio/mpeg',
      UTI: 'public.mp3',
    });
  });

  test('"Delete all my data" leaves only the license', async () => {
    await renderApp('settings');
    await pressControl('delete-data');
    await pressControl('confirm');
    expect([...disk.items.keys()]).toEqual(['amberfret.license']);
    expect([...disk.files.keys()].filter((uri) => uri.includes('take-1'))).toEqual([]);
  });
});

test('"Restore purchase" says when there is nothing to restore', async () => {
  await renderApp('settings', {
    billing: createBillingStandIn(),
    tokenStore: createTokenStoreStandIn(),
  });
  await pressControl('restore-purchase');
  expect(screen.getByText('The store has no VIP purchase for this account.')).toBeOnTheScreen();
});
