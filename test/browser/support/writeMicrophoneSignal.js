import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { createWavHeader } from '../../../src/utils/wav';
import { MICROPHONE_FILE } from './environment.cjs';

const SAMPLE_RATE = 48000;

/** Chromium loops this file as its microphone: one second of A3 (MIDI 57) at amplitude 0.1. */
export default function writeMicrophoneSignal() {
  const pcm = new Int16Array(SAMPLE_RATE).map(
    (_, frame) => 3277 * Math.sin((2 * Math.PI * 220 * frame) / SAMPLE_RATE)
  );
  mkdirSync(dirname(MICROPHONE_FILE), { recursive: true });
  writeFileSync(
    MICROPHONE_FILE,
    Buffer.concat([createWavHeader(pcm.length, SAMPLE_RATE), Buffer.from(pcm.buffer)])
  );
}
