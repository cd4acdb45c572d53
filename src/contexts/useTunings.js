import { randomUUID } from 'expo-crypto';
import { STANDARD_TUNING, TUNINGS } from '../constants/tunings';
import { removeById, upsertById } from '../utils/collections';
import { useDocuments } from './StorageContext';
import { useStore } from './useStore';

/** The bundled and custom tunings. Saving and deleting reject when the change cannot be stored. */
export function useTunings() {
  const documents = useDocuments();
  const customTunings = useStore(documents.tunings);
  const tuningId = useStore(documents.playSettings, (settings) => settings.tuningId);

  const selectTuning = (id) => documents.playSettings.updateFields({ tuningId: id });

  return {
    customTunings,
    tuning: [...customTunings, ...TUNINGS].find(({ id }) => id === tuningId) ?? STANDARD_TUNING,
    selectTuning,
    async saveTuning({ id = randomUUID(), name, openNotes }) {
      await documents.tunings.commit((list) =>
        upsertById(list, { id, name, openNotes, custom: true })
      );
      selectTuning(id);
    },
    async deleteTuning(id) {
      await documents.tunings.commit((list) => removeById(list, id));
      if (id === tuningId) selectTuning(STANDARD_TUNING.id);
    },
  };
}
