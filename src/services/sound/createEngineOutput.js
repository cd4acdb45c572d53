import { SAMPLE_ASSETS } from '../../../assets/samples';
import { getVelocityGain, SAMPLE_MIDIS, SAMPLE_RATE, selectSample } from '../../music/samples';
import { WAV_HEADER_BYTES } from '../../utils/wav';
import { readAsset } from './readAsset';

async function readSampleSet(id) {
  const entries = await Promise.all(
    SAMPLE_MIDIS.map(async (midi) => {
      const wavBuffer = await readAsset(SAMPLE_ASSETS[id][midi]);
      return [midi, new Int16Array(wavBuffer, WAV_HEADER_BYTES)];
    })
  );
  return { sampleRate: SAMPLE_RATE, samples: Object.fromEntries(entries) };
}

/** Plays the guitar's notes through an AudioSession, which keeps every set that it was sent. */
export function createEngineOutput(session) {
  const loadedSetIds = new Set();
  let sampleSetId = null;

  return {
    async loadSampleSet(id) {
      if (!loadedSetIds.has(id)) session.loadSampleSet(id, await readSampleSet(id));
      loadedSetIds.add(id);
      sampleSetId = id;
    },
    playNotes: (notes) =>
      session.playNotes(
        notes.map((note) => ({
          ...note,
          ...selectSample(note.midi),
          sampleSetId,
          gain: getVelocityGain(note.velocity),
        }))
      ),
    dampString: session.dampString,
    dampAll: session.dampAll,
    close: session.close,
  };
}
