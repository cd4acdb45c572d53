import { useEffect, useState } from 'react';
import { useRecordingServices } from '../../contexts/RecordingsContext';
import { useDocuments } from '../../contexts/StorageContext';
import { useScreenAwake } from '../../contexts/useScreenAwake';

/** Before this, loading the codec would dominate the estimate. */
const MIN_ESTIMATE_MS = 500;

function measureProgress(fraction, elapsedMs) {
  const canEstimate = fraction > 0 && elapsedMs >= MIN_ESTIMATE_MS;
  return {
    percent: Math.floor(100 * fraction),
    secondsLeft: canEstimate ? Math.ceil((elapsedMs * (1 - fraction)) / fraction / 1000) : null,
  };
}

/** The export of one recording. Leaving the screen cancels it, since encoding slows touches down. */
export function useExport(recording) {
  const { exporter } = useRecordingServices();
  const { exportJobs } = useDocuments();
  const [runningJob, setRunningJob] = useState(null);
  const [progress, setProgress] = useState(null);
  const [failedFormat, setFailedFormat] = useState(
    () =>
      exportJobs
        .getState()
        .find((job) => job.recordingId === recording.id && job.status === 'error')?.format
  );

  // Android pauses timers, and with them the encoder, when the screen turns off.
  useScreenAwake(runningJob !== null);
  useEffect(() => () => runningJob?.controller.abort(), [runningJob]);

  async function startExport(format) {
    const controller = new AbortController();
    const startMs = performance.now();
    function onProgress(fraction) {
      const next = measureProgress(fraction, performance.now() - startMs);
      setProgress((shown) =>
        shown?.percent === next.percent && shown.secondsLeft === next.secondsLeft ? shown : next
      );
    }

    onProgress(0);
    setFailedFormat(null);
    setRunningJob({ format, controller });
    try {
      await exporter.exportRecording(recording, format, { onProgress, signal: controller.signal });
    } catch {
      if (!controller.signal.aborted) setFailedFormat(format);
    }
    setRunningJob(null);
  }

  return {
    runningFormat: runningJob?.format,
    progress,
    failedFormat,
    startExport,
    cancelExport: () => runningJob.controller.abort(),
  };
}
