import { createStore } from '../../utils/createStore';
import { waitForPaint } from '../../utils/waitForPaint';
import { createEngineOutput } from './createEngineOutput';
import { createGuitar } from './createGuitar';
import { createPlayerPool } from './createPlayerPool';

async function startEngine(audioEngine, options) {
  // Opening the audio device blocks for tens of milliseconds, which Home need not wait for.
  await waitForPaint();
  if (!audioEngine) return { status: 'missing', session: null };
  try {
    return { status: 'running', session: await audioEngine.start(options) };
  } catch {
    return { status: 'failed', session: null };
  }
}

/**
 * Returns a guitar at once. It plays through `audioEngine` if that starts, and through expo-audio
 * otherwise. The engine follows the `pedals` store. `engineState` is a store of { status, session }.
 */
export function startAudio(audioEngine, { bufferFrames, pedals }) {
  const engineState = createStore({ status: 'starting', session: null });
  const sendPedals = () => engineState.getState().session?.setPedals(pedals.getState());
  const unsubscribeFromPedals = pedals.subscribe(sendPedals);

  const outputPromise = startEngine(audioEngine, { bufferFrames }).then((state) => {
    engineState.setState(state);
    sendPedals();
    return state.session ? createEngineOutput(state.session) : createPlayerPool();
  });

  return {
    engineState,
    guitar: createGuitar(outputPromise),
    async close() {
      unsubscribeFromPedals();
      const output = await outputPromise;
      await output.close();
    },
  };
}
