import { createNanoEvents } from 'nanoevents';
import { createStore } from '../../utils/createStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { createTimerGroup } from '../../utils/createTimerGroup';

/**
 * The instrument that screens play. A note goes to the output first and to the listeners after.
 * `outputPromise` resolves to an engine output or a player pool.
 *
 * A note is { string, fret, midi, velocity, legato?, delayMs?, durMs? }.
 */
export function createGuitar(outputPromise) {
  const emitter = createNanoEvents();
  const listenerTimers = createTimerGroup();
  const enqueueTask = createTaskQueue();
  /** 'loading', 'ready' or 'error' */
  const status = createStore('loading');
  /** String number => the last note played while the samples were loading. */
  const pendingNotes = new Map();
  let readyOutput = null;
  let requestedSetId = null;

  async function loadRequestedSet(id) {
    const output = await outputPromise;
    if (id !== requestedSetId) return;
    await output.loadSampleSet(id);
    if (id !== requestedSetId) return;
    readyOutput = output;
    if (pendingNotes.size > 0) output.playNotes([...pendingNotes.values()]);
    pendingNotes.clear();
    status.setState('ready');
  }

  function dampAll() {
    readyOutput?.dampAll();
    pendingNotes.clear();
    listenerTimers.cancelAll();
    emitter.emit('dampAll');
  }

  return {
    status,

    async selectSampleSet(id) {
      if (id === requestedSetId && status.getState() !== 'error') return;
      requestedSetId = id;
      if (readyOutput) dampAll();
      readyOutput = null;
      status.setState('loading');
      try {
        await enqueueTask(() => loadRequestedSet(id));
      } catch {
        if (id === requestedSetId) status.setState('error');
      }
    },

    playNotes(notes) {
      if (readyOutput) readyOutput.playNotes(notes);
      else notes.forEach((note) => pendingNotes.set(note.string, note));
      for (const note of notes) {
        listenerTimers.schedule(() => emitter.emit('note', note), note.delayMs);
      }
    },

    dampString: (string) => readyOutput?.dampString(string),

    dampAll,

    /** Events: 'note' when a note starts to sound, and 'dampAll'. Returns the unsubscriber. */
    on: (event, listener) => emitter.on(event, listener),
  };
}
