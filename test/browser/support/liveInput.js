import { expect } from '@playwright/test';
import { waitForAudioTap } from './audioTap';

/**
 * Runs in the page. Presents Chromium's last fake input as an audio interface, which
 * `window.inputRig.isUnplugged` takes off the device list, and keeps every opened track.
 */
function installInputRig(hasInterface) {
  const { mediaDevices } = navigator;
  const enumerateDevices = mediaDevices.enumerateDevices.bind(mediaDevices);
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  const rig = { isUnplugged: false, tracks: [] };

  mediaDevices.enumerateDevices = async () => {
    const devices = (await enumerateDevices()).map((device) => device.toJSON());
    const lastInput = devices.findLast(({ kind }) => kind === 'audioinput');
    if (hasInterface) lastInput.label = 'USB Audio Interface';
    return devices.filter((device) => !rig.isUnplugged || device !== lastInput);
  };
  mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    rig.tracks.push(...stream.getTracks());
    return stream;
  };
  window.inputRig = rig;
}

export async function attachInput(page, { hasInterface }) {
  await page.context().grantPermissions(['microphone']);
  await page.addInitScript(installInputRig, hasInterface);
}

export async function openLiveInput(page, options) {
  await attachInput(page, options);
  await page.goto('/');
  await page.getByTestId('tile-LiveInput').tap();
  await expect(page.getByTestId('latency')).toContainText('ms');
  await waitForAudioTap(page);
}

export const unplugInterface = (page) =>
  page.evaluate(() => {
    window.inputRig.isUnplugged = true;
  });

export const countOpenTracks = (page) =>
  page.evaluate(() => window.inputRig.tracks.filter((track) => track.readyState === 'live').length);
