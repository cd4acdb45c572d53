import { createCapture } from './createCapture.js';
import { createCommandQueue } from './createCommandQueue.js';
import { createInputStage } from './createInputStage.js';
import { createLatencyProbe } from './createLatencyProbe.js';
import { createLimiter } from './createLimiter.js';
import { createMixer } from './createMixer.js';
import { createVoices } from './createVoices.js';
import { createChorus } from './pedals/createChorus.js';
import { createDelay } from './pedals/createDelay.js';
import { createFlanger } from './pedals/createFlanger.js';
import { createModulatedDelay } from './pedals/createModulatedDelay.js';
import { createOverdrive } from './pedals/createOverdrive.js';
import { createPedalChain } from './pedals/createPedalChain.js';
import { createPedalSlot } from './pedals/createPedalSlot.js';
import { createReverb } from './pedals/createReverb.js';

/**
 * Each factory reaches the audio thread as source text, so it may use no import, no outer variable
 * and no syntax that Babel turns into a helper call (spread, for-of, array destructuring, classes).
 * Factories reach each other through this object.
 */
export const DSP_PARTS = {
  createCapture,
  createChorus,
  createCommandQueue,
  createDelay,
  createFlanger,
  createInputStage,
  createLatencyProbe,
  createLimiter,
  createMixer,
  createModulatedDelay,
  createOverdrive,
  createPedalChain,
  createPedalSlot,
  createReverb,
  createVoices,
};
