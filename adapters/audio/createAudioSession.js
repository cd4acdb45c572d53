import { createNanoEvents } from 'nanoevents';
import { createInputControl } from './createInputControl';
import { createRequestChannel } from './createRequestChannel';

/** Long enough for damped notes to fade and a stopped capture to flush. */
const SUSPEND_DELAY_MS = 150;

/**
 * Implements AudioSession on a host, which runs the mixer on the platform's audio thread.
 *
 * A host has `sampleRate`, `sendCommands(commands)`, `sendSampleSet(command)`, `openInput(onLost)`,
 * `observeInterruptions(isEnabled)`, `suspend()`, `resume()`, `close()`, and `on(type, listener)`
 * for the mixer's messages and for 'interruption'.
 */
export function createAudioSession(host) {
  const emitter = createNanoEvents();
  const sendRequest = createRequestChannel(host);
  const inputControl = createInputControl({
    host,
    sendRequest,
    onInputLost: () => emitter.emit('inputLost'),
  });
  let unsubscribeFromChunks = null;
  let shouldRun = true;

  host.on('inputLevel', ({ level }) => emitter.emit('inputLevel', level));
  host.on('interruption', () => emitter.emit('interruption'));

  function resume() {
    shouldRun = true;
    host.resume();
  }

  return {
    ...inputControl,
    sampleRate: host.sampleRate,
    on: (event, listener) => emitter.on(event, listener),
    loadSampleSet: (id, sampleSet) => host.sendSampleSet({ type: 'loadSampleSet', id, sampleSet }),
    dampString: (string) => host.sendCommands([{ type: 'dampString', string }]),
    dampAll: () => host.sendCommands([{ type: 'dampAll' }]),
    setPedals: (pedals) => host.sendCommands([{ type: 'setPedals', pedals }]),
    resume,

    playNotes(notes) {
      host.sendCommands(notes.map((note) => ({ type: 'playNote', note, delayMs: note.delayMs })));
      // The system does not always announce the end of an interruption.
      resume();
    },

    startCapture(onChunk) {
      unsubscribeFromChunks = host.on('captureChunk', onChunk);
      host.observeInterruptions(true);
      host.sendCommands([{ type: 'startCapture' }]);
      resume();
    },

    async stopCapture() {
      await sendRequest({ type: 'stopCapture' });
      unsubscribeFromChunks();
      host.observeInterruptions(false);
    },

    async suspend() {
      shouldRun = false;
      // The audio clock times this wait, because Android pauses timers in the background.
      await sendRequest({ type: 'ping', delayMs: SUSPEND_DELAY_MS });
      if (!shouldRun) await host.suspend();
    },

    async close() {
      await inputControl.closeInput();
      await host.close();
    },
  };
}
