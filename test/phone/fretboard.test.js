import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { lockAsync, unlockAsync } from 'expo-screen-orientation';
import { AccessibilityInfo } from 'react-native';
import * as drawingModule from '../../src/components/fretboard/Drawing';
import * as instrumentModule from '../../src/components/fretboard/Instrument';
import { audioSystem } from '../fakes/expoAudio';
import {
  createTouch,
  fireTouches,
  layOutNeck,
  pressControl,
  renderApp,
  settleApp,
} from '../support/renderApp';

jest.useFakeTimers();
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 5 },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

async function openPlay(adapterOverrides) {
  const app = await renderApp('play', adapterOverrides);
  await layOutNeck();
  return app;
}

const listMidis = (session) => session.playedNotes.map((note) => note.midi);
const queryMarker = (testId) => screen.queryByTestId(testId, { includeHiddenElements: true });

test('two fingers in one touch event both sound, with a light haptic tap', async () => {
  const { session } = await openPlay();
  fireTouches('touchStart', createTouch(0, 6, 5), createTouch(1, 5, 7));
  expect(listMidis(session)).toEqual([45, 52]);
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('a touch on the top bar that Android sends to the neck is ignored', async () => {
  const { session } = await openPlay();
  fireTouches('touchStart', { ...createTouch(1, 1, 5), pageY: 20 });
  expect(listMidis(session)).toEqual([]);
});

test('a finger on the neck that Android sends to a held control sounds', async () => {
  const { session } = await openPlay();
  const changedTouches = [createTouch(1, 6, 5)];
  const nativeEvent = { changedTouches, touches: [{ identifier: 0 }, ...changedTouches] };
  fireEvent(screen.getByTestId('let-ring'), 'touchStart', { nativeEvent });
  expect(listMidis(session)).toEqual([45]);
});

test('touches that iOS repeats for each target view sound once', async () => {
  const { session } = await openPlay();
  const changedTouches = [6, 5].map((string) => ({
    ...createTouch(string, string, 0),
    target: string,
  }));
  for (const { target } of changedTouches) {
    fireEvent(screen.getByTestId('touch-surface'), 'touchStart', {
      nativeEvent: { changedTouches, target },
      stopPropagation() {},
    });
  }
  expect(listMidis(session)).toEqual([40, 45]);
});

test("a fret's name stays for 600 ms after the lift, and then goes", async () => {
  await openPlay();
  fireTouches('touchStart', createTouch(0, 6, 5));
  await settleApp(2000);
  fireTouches('touchEnd', createTouch(0, 6, 5));
  await settleApp(600);
  expect(queryMarker('marker-6-5')).not.toBeNull();
  await settleApp(400);
  expect(queryMarker('marker-6-5')).toBeNull();
});

test('the background damps every string', async () => {
  const { session, setAppState } = await openPlay();
  fireTouches('touchStart', createTouch(0, 6, 5));
  await setAppState('background');
  expect(session.soundingStrings).toEqual(new Set());
});

test('playing and pinching do not re-render the neck', async () => {
  const spies = [jest.spyOn(instrumentModule, 'default'), jest.spyOn(drawingModule, 'default')];
  await openPlay();
  await pressControl('mode-scales');
  const countRenders = () => spies.map((spy) => spy.mock.calls.length);
  const initialCounts = countRenders();

  fireTouches('touchStart', createTouch(0, 3, 5), createTouch(1, 3, 8));
  fireTouches('touchMove', createTouch(0, 3, 2), createTouch(1, 3, 11));
  expect(screen.getByTestId('zoom-level')).toHaveTextContent('3.0×');
  expect(Math.min(...initialCounts)).toBeGreaterThan(0);
  expect(countRenders()).toEqual(initialCounts);
});

test('a screen reader finds a note by its name and plays it', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  const { session } = await openPlay();
  fireEvent(screen.getByRole('button', { name: 'String 6, fret 5, A' }), 'accessibilityTap');
  expect(listMidis(session)).toEqual([45]);
});

test('Play locks to landscape until it is left', async () => {
  await openPlay();
  expect(lockAsync).toHaveBeenCalledWith(5);
  unlockAsync.mockClear();
  await pressControl('back');
  expect(unlockAsync).toHaveBeenCalled();
});

test('in Expo Go with the silent switch on, the first touch is audible', async () => {
  await openPlay({ audioEngine: null });
  fireTouches('touchStart', createTouch(0, 6, 5));
  expect(audioSystem.heardNotes).toHaveLength(1);
});
