import { t } from 'i18next';
import { createContext, use, useEffect, useState } from 'react';
import { MAX_RECORDING_MINUTES } from '../constants/recordings';
import { createExporter } from '../services/recordings/createExporter';
import { createLibrary } from '../services/recordings/createLibrary';
import { createRecorder } from '../services/recordings/createRecorder';
import { showToast } from '../services/toast';
import { useDocuments } from './StorageContext';
import { useAppStateEffect } from './useAppStateEffect';
import { useStore } from './useStore';

const RecordingsContext = createContext(null);

function announceOutcome(outcome) {
  const message = t(`recordings.outcomes.${outcome}`, { minutes: MAX_RECORDING_MINUTES });
  showToast(outcome === 'saved' ? 'success' : 'error', message);
}

function createServices(documents, encoder) {
  const library = createLibrary(documents);
  return {
    library,
    recorder: createRecorder(library, announceOutcome),
    exporter: createExporter(documents.exportJobs, encoder),
  };
}

export function RecordingsProvider({ encoder, children }) {
  const documents = useDocuments();
  const [services] = useState(() => createServices(documents, encoder));

  useEffect(() => {
    services.library.loadRecordings();
    services.exporter.failInterruptedJobs();
  }, [services]);
  useAppStateEffect('background', services.recorder.stopTake);

  return <RecordingsContext value={services}>{children}</RecordingsContext>;
}

/** { library, recorder, exporter } */
export const useRecordingServices = () => use(RecordingsContext);

export function useRecordings() {
  const { library } = useRecordingServices();
  return { status: useStore(library.status), recordings: useStore(library.index) };
}

export const useIsRecording = () =>
  useStore(useRecordingServices().recorder.state, (state) => state.isRecording);
