import 'react-native-gesture-handler/jestSetup';
import { disk } from '../fakes/disk';
import { audioSystem } from '../fakes/expoAudio';

jest.mock('@react-native-async-storage/async-storage', () => require('../fakes/asyncStorage'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('expo-asset', () => require('../fakes/expoAsset'));
jest.mock('expo-audio', () => require('../fakes/expoAudio'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('../fakes/expoFileSystem'));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

beforeEach(() => {
  disk.reset();
  audioSystem.reset();
});
