import AsyncStorage from '@react-native-async-storage/async-storage';
import { parse } from 'valibot';
import { createStore } from '../../utils/createStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { parseEnvelope, serializeEnvelope, UnsupportedVersionError } from './envelope';

/**
 * One JSON document in AsyncStorage, as an observable store. `schema` repairs damaged fields one by
 * one and supplies the defaults. `onSaveError` is told when an `update` could not be written.
 */
export function createDocumentStore({ key, schema, onSaveError }) {
  const backupKey = `${key}.damaged`;
  const store = createStore(parse(schema, undefined));
  const enqueueTask = createTaskQueue();
  // A stored value that could not be read may be whole, so it is never overwritten.
  let isWritable = false;
  let savedState = null;

  function decodeText(text) {
    try {
      return parse(schema, parseEnvelope(text));
    } catch (error) {
      if (error instanceof UnsupportedVersionError) throw error;
      return parse(schema, undefined);
    }
  }

  async function writeState(state) {
    if (state === savedState) return;
    if (!isWritable) throw new Error(`Document "${key}" was unreadable at launch and is read-only`);
    await AsyncStorage.setItem(key, serializeEnvelope(parse(schema, state)));
    savedState = state;
  }

  /** Changes the state at once and saves it in the background. */
  function update(updateState) {
    store.setState(updateState(store.getState()));
    return enqueueTask(() => writeState(store.getState())).catch(onSaveError);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /** Resolves to false when the stored value is unreadable and the defaults stand in for it. */
    async load() {
      try {
        const text = await AsyncStorage.getItem(key);
        if (text !== null) {
          store.setState(decodeText(text));
          const wasRepaired = serializeEnvelope(store.getState()) !== text;
          if (wasRepaired) await AsyncStorage.setItem(backupKey, text);
        }
        isWritable = true;
      } catch {
        isWritable = false;
      }
      return isWritable;
    },

    update,
    updateFields: (changes) => update((fields) => ({ ...fields, ...changes })),

    /** Changes the state only once it is saved, and rejects otherwise. */
    commit: (updateState) =>
      enqueueTask(async () => {
        await writeState(updateState(store.getState()));
        store.setState(updateState(store.getState()));
      }),

    reset: () =>
      enqueueTask(async () => {
        await AsyncStorage.multiRemove([key, backupKey]);
        isWritable = true;
        store.setState(parse(schema, undefined));
      }),
  };
}
