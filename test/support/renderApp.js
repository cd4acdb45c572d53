import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, View } from 'react-native';
import App from '../../App';
import { getFretCenterX, getStringY } from '../../src/music/neckGeometry';
import { createAudioEngineStandIn } from '../standIns/createAudioEngineStandIn';
import { createEncoderStandIn } from '../standIns/createEncoderStandIn';

const SURFACE = { left: 47, top: 44, width: 750, height: 280 };
const NECK_VIEW = { width: 750, height: 240, zoom: 1.5, scroll: 0, leftHanded: false };

/** Covers the frame that the app waits for, and the tasks after it. */
export const settleApp = (ms = 200) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Opens the app by a link to `path`. Needs fake timers. */
export async function renderApp(path, adapterOverrides) {
  const adapters = {
    audioEngine: createAudioEngineStandIn(),
    encoder: createEncoderStandIn(),
    ...adapterOverrides,
  };
  const appStateListeners = new Set();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`amberfret://${path}`);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  render(<App adapters={adapters} />);
  // Storage, navigation and the deferred screens each mount once the step before has.
  for (let step = 0; step < 4; step++) await settleApp();

  async function setAppState(state) {
    act(() => [...appStateListeners].forEach((listener) => listener(state)));
    await settleApp();
  }
  return { ...adapters, session: adapters.audioEngine?.session, setAppState };
}

export async function pressControl(testId) {
  fireEvent.press(screen.getByTestId(testId));
  await settleApp();
}

export async function layOutNeck() {
  const { left, top, width, height } = SURFACE;
  View.prototype.measure.mockImplementation((callback) => callback(0, 0, width, height, left, top));
  fireEvent(screen.getByTestId('neck-frame'), 'layout', { nativeEvent: { layout: SURFACE } });
  await settleApp();
}

export const createTouch = (identifier, string, fret) => ({
  identifier,
  pageX: SURFACE.left + getFretCenterX(NECK_VIEW, fret),
  pageY: SURFACE.top + getStringY(NECK_VIEW.height, string),
  timestamp: 0,
});

export const fireTouches = (eventName, ...changedTouches) =>
  fireEvent(screen.getByTestId('touch-surface'), eventName, {
    nativeEvent: { changedTouches },
    stopPropagation() {},
  });
