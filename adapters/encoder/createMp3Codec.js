import { Mp3Encoder } from '@breezystack/lamejs';

const KILOBITS_PER_SECOND = 192;

export function createMp3Codec(sampleRate) {
  const lame = new Mp3Encoder(1, sampleRate, KILOBITS_PER_SECOND);
  // The library returns Int8Array, whatever its typings say.
  return {
    encode: (pcm) => new Uint8Array(lame.encodeBuffer(pcm)),
    finish: () => new Uint8Array(lame.flush()),
  };
}
