import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { createWavHeader } from '../../../src/utils/wav';

const SAMPLE_RATE = 48000;

/** Runs in the page. Writes a take of a noisy tone whose pitch is A3, then E4 from halfway on. */
async function writeTakeFiles({ recording, header, seconds, sampleRate }) {
  const directory = await navigator.storage.getDirectory();
  async function writeFile(name, parts) {
    const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
    for (const part of parts) await stream.write(part);
    await stream.close();
  }
  const createSecond = (hz) =>
    new Int16Array(sampleRate).map(
      (_, frame) =>
        8000 * Math.sin((2 * Math.PI * hz * frame) / sampleRate) + 300 * Math.sin(frame * frame)
    );
  const tones = [createSecond(220), createSecond(330)];
  const secondIndexes = [...Array(seconds).keys()];
  const createEvents = (second) =>
    [0, 1, 2, 3, 4, 5].map((index) => ({
      tMs: 1000 * second + 160 * index,
      string: index + 1,
      fret: 0,
      midi: 40 + ((second * 7 + index * 5) % 41),
      velocity: 96,
    }));
  const lines = secondIndexes.map((second) => {
    const events = recording.source === 'simulator' ? createEvents(second) : [];
    return `${JSON.stringify({ events, peaks: Array(20).fill(64) })}\n`;
  });

  await writeFile(recording.audioPath, [
    new Uint8Array(header),
    ...secondIndexes.map((second) => tones[second < seconds / 2 ? 0 : 1]),
  ]);
  await writeFile(`${recording.id}.jsonl`, [lines.join('')]);
  await writeFile(`${recording.id}.json`, [JSON.stringify({ version: 1, data: recording })]);
}

/** Stores a take's files, which the app indexes at its next launch. The page must be on the app. */
export function storeTake(page, { id = 'take', seconds, source = 'live', name = 'Stored take' }) {
  const recording = {
    id,
    name,
    source,
    createdAt: '2027-01-02T10:00:00.000Z',
    durationMs: 1000 * seconds,
    audioPath: `${id}.wav`,
    presetSnapshot: [],
    instrumentId: 'acoustic',
    state: 'saved',
  };
  const header = [...createWavHeader(seconds * SAMPLE_RATE, SAMPLE_RATE)];
  return page.evaluate(writeTakeFiles, { recording, header, seconds, sampleRate: SAMPLE_RATE });
}

export async function openListWithTake(page, take) {
  await page.goto('/recordings');
  await expect(page.getByRole('button')).toBeVisible();
  await storeTake(page, take);
  await page.reload();
}

export async function openStoredTake(page, take) {
  await openListWithTake(page, take);
  await page.getByTestId('recording-row').tap();
}

export async function startTake(page) {
  await page.getByTestId('record').tap();
  await expect(page.getByTestId('record')).toContainText(':');
}

export async function waitForTakeSeconds(page, seconds) {
  const readSeconds = async () =>
    Number((await page.getByTestId('record').textContent()).split(':')[1]);
  await expect
    .poll(readSeconds, { timeout: 30_000, intervals: [100] })
    .toBeGreaterThanOrEqual(seconds);
}

export async function stopTake(page) {
  await page.getByTestId('record').tap();
  await expect(page.getByText('Saved to Recordings.')).toBeVisible();
}

export async function downloadExport(page, format, onStarted) {
  const downloading = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByTestId('export').tap();
  await page.getByTestId(`option-${format}`).tap();
  await onStarted?.();
  const download = await downloading;
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** Decodes with Chromium's own decoders. */
export const decodeAudio = (page, bytes) =>
  page.evaluate(async (data) => {
    const buffer = await new OfflineAudioContext(1, 1, 16000).decodeAudioData(data.buffer);
    return { samples: buffer.getChannelData(0), sampleRate: 16000, seconds: buffer.duration };
  }, new Uint8Array(bytes));

export const listStoredFiles = (page) =>
  page.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()));
