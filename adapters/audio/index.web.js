import { startBrowserHost } from './browser/startBrowserHost';
import { createAudioSession } from './createAudioSession';

export function createPlatformAudioEngine() {
  return {
    bufferFrameOptions: [128, 256, 512],
    start: async (options) => createAudioSession(await startBrowserHost(options)),
  };
}
