import { readFileSync } from 'node:fs';
import { disk } from './disk';

const LOCAL_URI = '/cache/asset.wav';

/** Jest gives every asset the same module id, so every sample is this one file. */
export const Asset = {
  fromModule: () => ({
    async downloadAsync() {
      disk.files.set(LOCAL_URI, readFileSync('assets/samples/acoustic/85.wav'));
      return { localUri: LOCAL_URI };
    },
  }),
};
