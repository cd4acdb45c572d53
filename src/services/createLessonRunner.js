import { createScorer, HIT_WINDOW_MS } from '../music/lessons/createScorer';
import { createStore } from '../utils/createStore';
import { createTimerGroup } from '../utils/createTimerGroup';
import { createRange } from '../utils/math';

const DEMO_LEAD_IN_MS = 600;
const CLICK = { string: 1, fret: 19, midi: 83, velocity: 110, durMs: 10, isUnlabelled: true };

/**
 * Runs a lesson's demo or attempt. `state` is a store of:
 * - phase: 'idle', 'demo', 'attempt' or 'finished'
 * - timing: { startTimeMs, durationMs } of the music, on the performance.now() clock
 * - countIn: the beats left before an attempt, or 0
 * - cueIndex: the first note that is still to be played
 * - results: 'pending', 'hit' or 'missed' per note
 * - summary: the score of a finished attempt
 */
export function createLessonRunner({ lesson, guitar, onFinish }) {
  const idleState = {
    phase: 'idle',
    timing: null,
    countIn: 0,
    cueIndex: 0,
    results: lesson.notes.map(() => 'pending'),
    summary: null,
  };
  const state = createStore(idleState);
  const timers = createTimerGroup();
  let attempt = null;

  const updateState = (changes) => state.setState({ ...state.getState(), ...changes });
  const getElapsedMs = () => performance.now() - state.getState().timing.startTimeMs;

  function stopRun() {
    timers.cancelAll();
    attempt = null;
    state.setState(idleState);
    guitar.dampAll();
  }

  /** Returns the lesson's notes at `tempo`, where 1 is as written. */
  function startRun({ phase, tempo, leadInMs, onEnd }) {
    const durationMs = lesson.durationMs / tempo;
    stopRun();
    updateState({ phase, timing: { startTimeMs: performance.now() + leadInMs, durationMs } });
    timers.schedule(onEnd, leadInMs + durationMs);
    return lesson.notes.map((note) => ({
      ...note,
      tMs: note.tMs / tempo,
      durMs: note.durMs / tempo,
    }));
  }

  function startDemo(tempo) {
    const notes = startRun({ phase: 'demo', tempo, leadInMs: DEMO_LEAD_IN_MS, onEnd: stopRun });
    // All notes go in one batch, so that the audio clock times them and not the timers.
    guitar.playNotes(notes.map((note) => ({ ...note, delayMs: DEMO_LEAD_IN_MS + note.tMs })));
    for (const tMs of new Set(notes.map((note) => note.tMs))) {
      const cueIndex = notes.findLastIndex((note) => note.tMs === tMs) + 1;
      timers.schedule(() => updateState({ cueIndex }), DEMO_LEAD_IN_MS + tMs);
    }
  }

  function refreshResults(elapsedMs) {
    const results = attempt.listResults(elapsedMs);
    updateState({
      results,
      cueIndex: results.includes('pending') ? results.indexOf('pending') : results.length,
    });
  }

  function finishAttempt() {
    const summary = attempt.getSummary();
    timers.cancelAll();
    attempt = null;
    updateState({ phase: 'finished', summary });
    onFinish(summary.score);
  }

  function startAttempt(tempo) {
    const beatMs = 60_000 / lesson.bpm / tempo;
    const countInBeats = lesson.beatsPerBar === 3 ? 3 : 4;
    const leadInMs = countInBeats * beatMs;
    const notes = startRun({ phase: 'attempt', tempo, leadInMs, onEnd: finishAttempt });
    attempt = createScorer(notes);

    guitar.playNotes(
      createRange(0, countInBeats - 1).map((beat) => ({ ...CLICK, delayMs: beat * beatMs }))
    );
    for (const beat of createRange(0, countInBeats)) {
      timers.schedule(() => updateState({ countIn: countInBeats - beat }), beat * beatMs);
    }
    for (const missedMs of new Set(notes.map((note) => note.tMs + HIT_WINDOW_MS + 1))) {
      timers.schedule(() => refreshResults(missedMs), leadInMs + missedMs);
    }
  }

  function scoreNote({ midi }) {
    if (!attempt) return;
    const tMs = getElapsedMs();
    // Notes during the count-in are not part of the attempt.
    if (tMs < -HIT_WINDOW_MS) return;
    attempt.addPlayedNote({ tMs, midi });
    refreshResults(tMs);
  }

  /** A cancelled touch drops the demo's queued notes, so the demo ends with them. */
  function handleDampAll() {
    if (state.getState().phase === 'demo') stopRun();
  }

  return { state, startDemo, startAttempt, stopRun, scoreNote, handleDampAll };
}
