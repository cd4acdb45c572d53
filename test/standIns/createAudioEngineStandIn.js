import { createNanoEvents } from 'nanoevents';

/** An AudioEngine that makes no sound. Its one `session` shows what it was told and emits on command. */
export function createAudioEngineStandIn(sampleRate = 8000) {
  const emitter = createNanoEvents();
  const createSetter = (name) => (value) => {
    session[name] = value;
  };

  const session = {
    sampleRate,
    playedNotes: [],
    soundingStrings: new Set(),
    inputDevice: { name: 'Stand-in interface', isExternal: true },
    isInputOpen: false,
    onChunk: null,

    on: (event, listener) => emitter.on(event, listener),
    emit: (event) => emitter.emit(event),
    loadSampleSet: createSetter('sampleSetId'),
    setPedals: createSetter('pedals'),
    setInputOptions: createSetter('inputOptions'),
    startCapture: createSetter('onChunk'),
    stopCapture: async () => session.startCapture(null),
    playNotes(notes) {
      session.playedNotes.push(...notes);
      notes.forEach((note) => session.soundingStrings.add(note.string));
    },
    dampString: (string) => session.soundingStrings.delete(string),
    dampAll: () => session.soundingStrings.clear(),
    async openInput() {
      session.isInputOpen = session.inputDevice !== null;
      return session.inputDevice;
    },
    async closeInput() {
      session.isInputOpen = false;
    },
    measureLatency: async () => null,
    async suspend() {},
    resume() {},
    async close() {},
  };

  return { session, bufferFrameOptions: [], start: async () => session };
}
