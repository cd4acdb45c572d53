import { MIN_FREE_BYTES } from '../../constants/recordings';
import { createStore } from '../../utils/createStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { getFreeBytes } from '../files/fileStore';
import { createTakeWriter } from './createTakeWriter';

const IDLE = { isRecording: false, elapsedMs: 0 };

const hasFreeSpace = async () => (await getFreeBytes()) >= MIN_FREE_BYTES;

/**
 * Records one take at a time. `onOutcome` is told how each attempt ended: 'saved', 'timeLimit',
 * 'lowSpace' or 'writeFailed' for a take, and 'noSpace' or 'startFailed' for a refusal.
 */
export function createRecorder(library, onOutcome) {
  const state = createStore(IDLE);
  // Starts and stops run in turn, so a stop that arrives during a start still ends the take.
  const enqueueTransition = createTaskQueue();
  const enqueueWrite = createTaskQueue();
  let take = null;

  /** Returns the reason why the take has to stop, or null. */
  async function writeChunk(writer, chunk) {
    try {
      await writer.appendChunk(chunk);
      if (writer.isFull()) return 'timeLimit';
      return (await hasFreeSpace()) ? null : 'lowSpace';
    } catch {
      return 'writeFailed';
    }
  }

  async function handleChunk(chunk) {
    if (take.stopReason) return;
    take.stopReason = await writeChunk(take.writer, chunk);
    state.setState({ isRecording: true, elapsedMs: take.writer.getElapsedMs() });
    if (take.stopReason) stopTake();
  }

  async function beginTake(session, details) {
    if (take) return;
    if (!(await hasFreeSpace())) {
      onOutcome('noSpace');
      return;
    }
    const recording = await library.createRecording(details, session.sampleRate);
    take = {
      session,
      id: recording.id,
      writer: createTakeWriter(recording, session.sampleRate),
      unsubscribers: [session.on('interruption', stopTake), session.on('inputLost', stopTake)],
      stopReason: null,
    };
    session.startCapture((chunk) => enqueueWrite(() => handleChunk(chunk)));
    state.setState({ isRecording: true, elapsedMs: 0 });
  }

  async function endTake() {
    if (!take) return;
    take.unsubscribers.forEach((unsubscribe) => unsubscribe());
    await take.session.stopCapture();
    const outcome = await enqueueWrite(() => library.finishRecording(take.id)).then(
      () => take.stopReason ?? 'saved',
      () => 'writeFailed'
    );
    take = null;
    state.setState(IDLE);
    onOutcome(outcome);
  }

  function stopTake() {
    return enqueueTransition(endTake);
  }

  /** `details` is { source, instrumentId, presetSnapshot }. */
  function startTake(session, details) {
    return enqueueTransition(() => beginTake(session, details)).catch(() =>
      onOutcome('startFailed')
    );
  }

  return { state, startTake, stopTake };
}
