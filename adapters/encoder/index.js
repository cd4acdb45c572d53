import { readBytes, writeBytes } from '../../src/services/files/fileStore';
import { getFrameOffset, readAudioInfo } from '../../src/services/recordings/recordingFiles';
import { BYTES_PER_SAMPLE } from '../../src/utils/wav';

/** One MP3 frame. */
const ENCODE_FRAMES = 1152;
const READ_FRAMES = 256 * ENCODE_FRAMES;
const YIELD_INTERVAL_MS = 30;

// A codec is { encode(pcm), finish() }, and both return new bytes. Each loads on first use.
const CODEC_LOADERS = {
  mp3: async () => (await import('./createMp3Codec')).createMp3Codec,
  ogg: async () => (await import('./createVorbisCodec')).createVorbisCodec,
};

function concatenateBytes(arrays) {
  const bytes = new Uint8Array(arrays.reduce((length, array) => length + array.length, 0));
  let offset = 0;
  for (const array of arrays) {
    bytes.set(array, offset);
    offset += array.length;
  }
  return bytes;
}

/** Hermes has no Worker, so encoding shares the thread with touches and has to yield to them. */
async function encodeBlock(codec, pcm, onFramesEncoded, signal) {
  const outputs = [];
  let lastYieldMs = performance.now();
  for (let frame = 0; frame < pcm.length; frame += ENCODE_FRAMES) {
    if (performance.now() - lastYieldMs > YIELD_INTERVAL_MS) {
      onFramesEncoded(frame);
      // React Native's setImmediate would not let events in.
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = performance.now();
    }
    if (signal.aborted) throw new Error('Encoding was aborted');
    outputs.push(codec.encode(pcm.subarray(frame, frame + ENCODE_FRAMES)));
  }
  return concatenateBytes(outputs);
}

/** Streams from file to file, so memory does not grow with the length of the take. */
async function encode(wavPath, format, onProgress, signal) {
  const { frameCount, sampleRate } = await readAudioInfo(wavPath);
  if (frameCount === 0) throw new Error(`"${wavPath}" has no samples to encode`);
  const createCodec = await CODEC_LOADERS[format]();
  const codec = createCodec(sampleRate);
  const outputPath = wavPath.replace(/wav$/, format);
  let outputSize = 0;

  for (let firstFrame = 0; firstFrame < frameCount; firstFrame += READ_FRAMES) {
    const byteCount = Math.min(READ_FRAMES, frameCount - firstFrame) * BYTES_PER_SAMPLE;
    const { buffer } = await readBytes(wavPath, getFrameOffset(firstFrame), byteCount);
    const reportProgress = (frame) => onProgress((firstFrame + frame) / frameCount);
    reportProgress(0);
    const bytes = await encodeBlock(codec, new Int16Array(buffer), reportProgress, signal);
    await writeBytes(outputPath, outputSize, bytes);
    outputSize += bytes.length;
  }
  await writeBytes(outputPath, outputSize, codec.finish());
  onProgress(1);
  return outputPath;
}

export const encoder = { encode };
