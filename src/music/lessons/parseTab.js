import { DEFAULT_VELOCITY } from '../../constants/guitar';
import { STANDARD_TUNING } from '../../constants/tunings';
import { getMidi } from '../notes';

/** Lessons sound as written, whatever the user's tuning and transposition. */
export const LESSON_SETUP = { openNotes: STANDARD_TUNING.openNotes, transpose: 0 };

const HOLD = '-';
const REST = '.';
const CELL_PATTERN = /^([1-6]):(1?\d)$/;

function parseCell(text) {
  const match = CELL_PATTERN.exec(text);
  if (!match) throw new Error(`Invalid tab cell "${text}"`);
  return { string: Number(match[1]), fret: Number(match[2]) };
}

function parseBar(line, stepsPerBar) {
  const [chord, stepText] = line.includes('|') ? line.split('|') : ['', line];
  const steps = stepText.trim().split(/\s+/);
  if (steps.length !== stepsPerBar) {
    throw new Error(`Bar "${line.trim()}" has ${steps.length} steps, expected ${stepsPerBar}`);
  }
  return { chord: chord.trim(), steps };
}

/** A note lasts through the holds after it. With `letRing`, until its string is played again. */
function countSoundingSteps(laterSteps, string, letRing) {
  const endIndex = laterSteps.findIndex((step) =>
    letRing ? step.includes(`${string}:`) : step !== HOLD
  );
  return 1 + (endIndex === -1 ? laterSteps.length : endIndex);
}

/**
 * Derives NoteEvents from a tab with one bar a line: `Am | 5:0 - 3:2+2:1 .` is an optional chord,
 * then per step string:fret, '-' to hold, '+' for notes played together, or '.' to rest.
 */
export function parseTab({ tab, bpm, beatsPerBar = 4, stepsPerBeat, letRing = false }) {
  const stepsPerBar = beatsPerBar * stepsPerBeat;
  const convertStepsToMs = (stepCount) => Math.round((stepCount * 60_000) / bpm / stepsPerBeat);
  const bars = tab
    .trim()
    .split('\n')
    .map((line) => parseBar(line, stepsPerBar));

  const notes = bars.flatMap(({ steps }, barIndex) =>
    steps.flatMap((step, stepIndex) => {
      if (step === HOLD || step === REST) return [];
      const startStep = barIndex * stepsPerBar + stepIndex;
      const tMs = convertStepsToMs(startStep);
      return step
        .split('+')
        .map(parseCell)
        .map((cell) => {
          const endStep =
            startStep + countSoundingSteps(steps.slice(stepIndex + 1), cell.string, letRing);
          const midi = getMidi(LESSON_SETUP, cell);
          return {
            tMs,
            ...cell,
            midi,
            velocity: DEFAULT_VELOCITY,
            durMs: convertStepsToMs(endStep) - tMs,
          };
        });
    })
  );

  return {
    notes,
    beatsPerBar,
    chords: bars.map((bar) => bar.chord),
    durationMs: convertStepsToMs(bars.length * stepsPerBar),
  };
}
