/**
 * One pedal in the chain. It fades the effect in and out, and ramps knob changes: the effect's
 * `process(buffer, frameCount, from, to)` gets the parameter values at both ends of the block.
 */
export function createPedalSlot(sampleRate, parts, pedal) {
  'worklet';
  const FADE_FRAMES = 0.015 * sampleRate;
  const RAMP_BLOCK_COUNT = 16;
  const createEffect = {
    overdrive: parts.createOverdrive,
    delay: parts.createDelay,
    chorus: parts.createChorus,
    reverb: parts.createReverb,
    flanger: parts.createFlanger,
  }[pedal.kind];

  const paramNames = Object.keys(pedal.params);
  const from = Object.assign({}, pedal.params);
  const to = Object.assign({}, pedal.params);
  const wetBuffer = new Float32Array(128);
  let effect = createEffect(sampleRate, parts);
  let targetParams = pedal.params;
  let remainingRampBlocks = 0;
  let isEnabled = pedal.enabled;
  let wetAmount = 0;

  function setParams(params) {
    targetParams = params;
    // One block more than the ramp, in which `from` reaches the target too.
    remainingRampBlocks = RAMP_BLOCK_COUNT + 1;
  }

  function clearTail() {
    effect = createEffect(sampleRate, parts);
  }

  function setEnabled(enabled) {
    if (enabled && !isEnabled && wetAmount === 0) clearTail();
    isEnabled = enabled;
  }

  function isDry() {
    return wetAmount === 0;
  }

  function advanceRamp() {
    if (remainingRampBlocks === 0) return;
    remainingRampBlocks--;
    for (let index = 0; index < paramNames.length; index++) {
      const name = paramNames[index];
      from[name] = to[name];
      if (remainingRampBlocks <= 1) to[name] = targetParams[name];
      else to[name] += (targetParams[name] - to[name]) / remainingRampBlocks;
    }
  }

  /** Fades the effect's input too, or a delay would repeat the edge as a click. */
  function processFade(buffer, frameCount, endAmount) {
    const step = (endAmount - wetAmount) / frameCount;
    for (let frame = 0; frame < frameCount; frame++) {
      wetBuffer[frame] = buffer[frame] * (wetAmount + step * frame);
    }
    effect.process(wetBuffer, frameCount, from, to);
    for (let frame = 0; frame < frameCount; frame++) {
      buffer[frame] += (wetBuffer[frame] - buffer[frame]) * (wetAmount + step * frame);
    }
    wetAmount = endAmount;
  }

  function process(buffer, frameCount, isForcedDry) {
    advanceRamp();
    const fadeStep = frameCount / FADE_FRAMES;
    if (isForcedDry || !isEnabled) {
      if (wetAmount > 0) processFade(buffer, frameCount, Math.max(0, wetAmount - fadeStep));
    } else if (wetAmount < 1) {
      processFade(buffer, frameCount, Math.min(1, wetAmount + fadeStep));
    } else {
      effect.process(buffer, frameCount, from, to);
    }
  }

  return { id: pedal.id, setParams, setEnabled, clearTail, isDry, process };
}
