// SVG paths for a recording's picture. Their size depends on the picture's, not on the take's length.
import { createRange } from '../../utils/math';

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

export function createNotePath(notes, durationMs, { width, height }) {
  const midis = [...new Set(notes.map((note) => note.midi))];
  const middleMidi = (Math.min(...midis) + Math.max(...midis)) / 2;
  const pitchSpan = Math.max(MIN_PITCH_SPAN, Math.max(...midis) - Math.min(...midis));
  const convertMsToX = (ms) => Math.round((ms * width) / durationMs);
  const segments = notes.map(({ tMs, durMs, midi }) => {
    const y = Math.round(height / 2 - ((midi - middleMidi) * (height - 2 * PADDING)) / pitchSpan);
    return `M${convertMsToX(tMs)} ${y}h${convertMsToX(durMs)}`;
  });
  return [...new Set(segments)].join('');
}
