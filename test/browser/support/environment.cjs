const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const MICROPHONE_FILE = path.join(ROOT_DIRECTORY, 'test/generated/microphone.wav');
const BUILD_PORT = Number(process.env.TEST_PORT ?? 4173);
const DEV_PORT = BUILD_PORT + 1;

const BUILD_SERVER = {
  command: `node test/browser/support/serveBuild.cjs ${BUILD_PORT}`,
  cwd: ROOT_DIRECTORY,
  url: `http://127.0.0.1:${BUILD_PORT}`,
};

const DEV_SERVER = {
  command: `npm run dev -- --port ${DEV_PORT}`,
  cwd: ROOT_DIRECTORY,
  url: `http://localhost:${DEV_PORT}`,
  timeout: 120_000,
  env: { BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
};

module.exports = { BUILD_SERVER, DEV_SERVER, MICROPHONE_FILE };
