import { createStore } from '../../utils/createStore';
import { createEngineOutput } from './createEngineOutput';
import { createGuitar } from './createGuitar';
import { createPlayerPool } from './createPlayerPool';

async function startEngine(audioEngine, options) {
  if (!audioEngine) return { status: 'missing', session: null };
  try {
    return { status: 'running', session: await audioEngine.start(options) };
  } catch {
    return { status: 'failed', session: null };
  }
}

/**
 * Returns a guitar at once. It plays through `audioEngine` if that starts, and through expo-audio
 * otherwise. `engineState` is a store of { status, session }.
 */
export function startAudio(audioEngine, options) {
  const engineState = createStore({ status: 'starting', session: null });
  const outputPromise = startEngine(audioEngine, options).then((state) => {
    engineState.setState(state);
    return state.session ? createEngineOutput(state.session) : createPlayerPool();
  });

  return {
    engineState,
    guitar: createGuitar(outputPromise),
    close: async () => (await outputPromise).close(),
  };
}
