import { TurboModuleRegistry } from 'react-native';
import { createAudioSession } from './createAudioSession';

/** Returns null in Expo Go, where importing react-native-audio-api throws. */
export function createPlatformAudioEngine() {
  if (!TurboModuleRegistry.get('AudioAPIModule')) return null;
  const { startPhoneHost } = require('./phone/startPhoneHost');
  return {
    bufferFrameOptions: [],
    start: async () => createAudioSession(await startPhoneHost()),
  };
}
