// SVG paths for a recording's picture. Their size depends on the picture's, not on the take's length.
import { createRange } from '../../utils/math';

export const NOTE_THICKNESS = 4;
const BAR_SPACING = 4;
const PADDING = 12;
const MIN_PITCH_SPAN = 12;

export function createWaveformPath(peaks, { width, height }) {
  const barCount = Math.floor(width / BAR_SPACING);
  const barPeaks = createRange(0, barCount - 1).map((bar) => {
    const first = Math.floor((bar * peaks.length) / barCount);
    return Math.max(0, ...peaks.slice(first, Math.ceil(((bar + 1) * peaks.length) / barCount)));
  });
  const scale = (height - 2 * PADDING) / Math.max(1, ...barPeaks);
  return barPeaks
    .map(
      (peak, bar) => `M${(bar + 0.5) * BAR_SPACING} ${(height - peak * scale) / 2}v${peak * scale}`
    )
    .join('');
}

/** MIDI number => its { start, end } x ranges, with notes that would touch merged into one. */
function groupSegments(notes, pointsPerMs) {
  const segmentsByMidi = new Map();
  for (const { midi, tMs, durMs } of notes) {
    if (!segmentsByMidi.has(midi)) segmentsByMidi.set(midi, []);
    const segments = segmentsByMidi.get(midi);
    const last = segments.at(-1);
    const start = Math.round(tMs * pointsPerMs);
    const end = Math.round((tMs + durMs) * pointsPerMs);
    if (last && start - last.end <= NOTE_THICKNESS) last.end = Math.max(last.end, end);
    else segments.push({ start, end });
  }
  return segmentsByMidi;
}

export function createNotePath(notes, durationMs, { width, height }) {
  const segmentsByMidi = groupSegments(notes, width / durationMs);
  const midis = [...segmentsByMidi.keys()];
  const middleMidi = (Math.min(...midis) + Math.max(...midis)) / 2;
  const pitchSpan = Math.max(MIN_PITCH_SPAN, Math.max(...midis) - Math.min(...midis));
  return midis
    .flatMap((midi) => {
      const y = Math.round(height / 2 - ((midi - middleMidi) * (height - 2 * PADDING)) / pitchSpan);
      return segmentsByMidi.get(midi).map(({ start, end }) => `M${start} ${y}H${end}`);
    })
    .join('');
}
