/** Bass cut > soft clipper > tone low-pass > two-pole speaker roll-off. */
export function createOverdrive(sampleRate) {
  'worklet';
  const MIN_GAIN = 2;
  const MAX_GAIN = 160;
  const BASS_CUT = (2 * Math.PI * 140) / sampleRate;
  // The state-variable filter is stable only below 1, which matters at Bluetooth sample rates.
  const SPEAKER_CUTOFF = Math.min(0.9, (2 * Math.PI * 4000) / sampleRate);
  const SPEAKER_DAMPING = 1.2;
  const state = { bass: 0, driven: 0, integral: 1, tone: 0, band: 0, speaker: 0 };

  function process(buffer, frameCount, from, to) {
    const toneCutoff = 1 - Math.exp((-2 * Math.PI * 700 * Math.pow(12, to.tone)) / sampleRate);
    let gain = MIN_GAIN * Math.pow(MAX_GAIN / MIN_GAIN, from.drive);
    const gainStep = (MIN_GAIN * Math.pow(MAX_GAIN / MIN_GAIN, to.drive) - gain) / frameCount;
    let level = 0.6 * from.level * from.level;
    const levelStep = (0.6 * to.level * to.level - level) / frameCount;
    let { bass, driven, integral, tone, band, speaker } = state;

    for (let frame = 0; frame < frameCount; frame++) {
      // The offset keeps the filters out of denormal numbers in silence.
      const highPassed = buffer[frame] + 1e-20 - bass;
      bass += BASS_CUT * highPassed;
      const nextDriven = highPassed * gain + 1e-20;
      // Antiderivative anti-aliasing: the mean of x / sqrt(1 + x^2) between two samples.
      const nextIntegral = Math.sqrt(1 + nextDriven * nextDriven);
      tone += toneCutoff * ((nextDriven + driven) / (nextIntegral + integral) - tone);
      driven = nextDriven;
      integral = nextIntegral;
      speaker += SPEAKER_CUTOFF * band;
      band += SPEAKER_CUTOFF * (tone - speaker - SPEAKER_DAMPING * band);
      buffer[frame] = speaker * level;
      gain += gainStep;
      level += levelStep;
    }

    state.bass = bass;
    state.driven = driven;
    state.integral = integral;
    state.tone = tone;
    state.band = band;
    state.speaker = speaker;
  }

  return { process };
}
