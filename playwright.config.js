const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/chromium.cjs');
const {
  BUILD_SERVER,
  DEV_SERVER,
  MICROPHONE_FILE,
} = require('./test/browser/support/environment.cjs');

module.exports = defineConfig({
  testDir: 'test/browser',
  // The tests listen to audio in real time, which a busy second worker would interrupt.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: require.resolve('./test/browser/support/writeMicrophoneSignal.js'),
  webServer: [BUILD_SERVER, DEV_SERVER],
  use: {
    baseURL: BUILD_SERVER.url,
    viewport: { width: 844, height: 390 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${MICROPHONE_FILE}`,
      ],
    },
  },
});
