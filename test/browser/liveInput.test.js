import { measureAmplitude, sliceAudio } from '../support/analysis';
import { createPedal } from '../support/mixerRig';
import {
  goBack,
  hearFinalPeak,
  hearMidi,
  readNeck,
  seedDocuments,
  seedPedals,
  waitForNeck,
} from './support/app';
import { captureAudio, waitForAudioTap } from './support/audioTap';
import { expect, test } from './support/fixtures';
import { countOpenTracks, openLiveInput } from './support/liveInput';

test('acceptance 6: without permission, Live Input explains and processes nothing', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await page.getByTestId('tile-LiveInput').tap();
  await expect(page.getByText('Amberfret needs the microphone')).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).tap();
  await expect(page.getByRole('alert')).toContainText('allow the microphone');
  await waitForAudioTap(page);
  expect(await hearFinalPeak(page)).toBe(0);
  await expect(page.getByTestId('monitor')).toHaveCount(0);
});

test('a plain microphone starts muted, with a feedback warning', async ({ page }) => {
  await openLiveInput(page, { hasInterface: false });
  await expect(page.getByTestId('feedback-warning')).toBeVisible();
  await expect(page.getByTestId('input-level')).toHaveText('−20 dB');
  expect(await hearFinalPeak(page)).toBe(0);
  await page.getByTestId('monitor').tap();
  await expect.poll(() => hearMidi(page)).toBeCloseTo(57, 1);
});

test('an interface is named, and heard through the stored chain', async ({ page }) => {
  await seedPedals(page, [createPedal('overdrive', { drive: 1 })]);
  await openLiveInput(page, { hasInterface: true });
  await expect(page.getByTestId('input-device')).toContainText('USB Audio Interface');
  await expect
    .poll(async () => measureAmplitude(sliceAudio(await captureAudio(page), -0.1), 660))
    .toBeGreaterThan(0.03);
});

test('12 dB of gain makes the input four times as large', async ({ page }) => {
  await seedDocuments(page, { audioSettings: { inputGainDb: 11 } });
  await openLiveInput(page, { hasInterface: true });
  expect(
    await hearFinalPeak(page, () => page.getByTestId('input-gain').press('ArrowUp'))
  ).toBeCloseTo(0.4, 1);
});

test('a latency that could not be heard is marked as estimated', async ({ page }) => {
  await openLiveInput(page, { hasInterface: true });
  await expect(page.getByTestId('latency')).toHaveText(/^\d+ ms \(estimated\)$/);
});

test('a 60 ms loop from output to input is measured, and raises the banner', async ({ page }) => {
  await page.addInitScript(() => {
    // Two worklets that share a ring buffer form the loop, because a graph cycle adds its own delay.
    const source = `
      const ring = new Float32Array(65536);
      const lag = Math.round(0.06 * sampleRate);
      registerProcessor('loop-send', class extends AudioWorkletProcessor {
        process([[block]]) { if (block) ring.set(block, currentFrame % ring.length); return true; }
      });
      registerProcessor('loop-return', class extends AudioWorkletProcessor {
        process(_, [[block]]) {
          block.forEach((_, frame) => { block[frame] = ring[(currentFrame + frame - lag) & 65535]; });
          return true;
        }
      });`;
    const addModule = AudioWorklet.prototype.addModule;
    let loopModule = null;
    AudioWorklet.prototype.addModule = async function (url) {
      loopModule ??= addModule.call(
        this,
        URL.createObjectURL(new Blob([source], { type: 'text/javascript' }))
      );
      await Promise.all([loopModule, addModule.call(this, url)]);
    };
    AudioContext.prototype.createMediaStreamSource = function () {
      const returnNode = new AudioWorkletNode(this, 'loop-return');
      const sendNode = new AudioWorkletNode(this, 'loop-send', { numberOfOutputs: 0 });
      return {
        connect: (mixerNode) => returnNode.connect(mixerNode).connect(sendNode),
        disconnect: () => returnNode.disconnect(),
      };
    };
  });
  await openLiveInput(page, { hasInterface: false });
  await expect(page.getByTestId('latency')).toHaveText('60 ms');
  await expect(page.getByTestId('latency-warning')).toBeVisible();
});

test('leaving Live Input releases the microphone', async ({ page }) => {
  await openLiveInput(page, { hasInterface: true });
  expect(await countOpenTracks(page)).toBe(1);
  await goBack(page);
  await expect.poll(() => countOpenTracks(page)).toBe(0);
  expect(await hearFinalPeak(page)).toBe(0);
});

test('a larger buffer size takes effect, and the guitar still plays', async ({ page, touch }) => {
  const readBufferFrames = () =>
    page.evaluate(() => window.audioTap.context.baseLatency * window.audioTap.context.sampleRate);
  await page.goto('/settings');
  await waitForAudioTap(page);
  await page.getByTestId('buffer-512').tap();
  await expect.poll(readBufferFrames).toBeGreaterThan(400);
  await page.getByRole('tab', { name: 'Home' }).tap();
  await page.getByTestId('open-play').tap();
  await waitForNeck(page);
  const neck = await readNeck(page);
  expect(await hearMidi(page, () => touch.tapPoint(neck.getCellPoint(6, 5)))).toBeCloseTo(45, 1);
});
