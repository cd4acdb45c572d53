// The parts of react-native-worklets that the phone host uses. Values cross runtimes only as copies.
import { createContext, runInContext } from 'node:vm';

export function createSynchronizable(initialValue) {
  let value = structuredClone(initialValue);
  return {
    getBlocking: () => structuredClone(value),
    setBlocking(nextValue) {
      value = structuredClone(nextValue);
    },
  };
}

export function scheduleOnRN(callback, ...args) {
  const copies = structuredClone(args);
  queueMicrotask(() => callback(...copies));
}

/** Rebuilds a worklet in an empty global scope, from the source text that Babel gave it. */
export function transferWorklet(worklet) {
  const runtime = createContext({});

  function transferValue(value) {
    if (value?.__initData) {
      const rebuilt = runInContext(`(${value.__initData.code}\n)`, runtime);
      return rebuilt.bind({ __closure: transferValue(value.__closure) });
    }
    if (value === null || typeof value !== 'object') return value;
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [key, transferValue(item)])
    );
  }

  return transferValue(worklet);
}
