export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;

/** Returns the header of a mono 16-bit PCM WAV file that holds `frameCount` samples. */
export function createWavHeader(frameCount, sampleRate) {
  const dataBytes = frameCount * BYTES_PER_SAMPLE;
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const writeText = (offset, text) => header.set(new TextEncoder().encode(text), offset);

  writeText(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeText(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}

export function parseWavHeader(header) {
  const view = new DataView(header.buffer, header.byteOffset);
  return {
    sampleRate: view.getUint32(24, true),
    frameCount: view.getUint32(40, true) / BYTES_PER_SAMPLE,
  };
}
