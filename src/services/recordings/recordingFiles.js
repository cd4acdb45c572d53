// The files of one recording. They are named by id, so a user's text never becomes a path.
import { parse } from 'valibot';
import {
  BYTES_PER_SAMPLE,
  createWavHeader,
  parseWavHeader,
  WAV_HEADER_BYTES,
} from '../../utils/wav';
import { getFileSize, readBytes, writeBytes } from '../files/fileStore';
import { appendText, readText, replaceText } from '../files/textFiles';
import { RECORDING } from '../storage/documents';
import { parseEnvelope, serializeEnvelope } from '../storage/envelope';

export const getAudioPath = (id) => `${id}.wav`;
export const getMetadataPath = (id) => `${id}.json`;
export const getTimelinePath = (id) => `${id}.jsonl`;
export const getExportPath = (id, format) => `${id}.${format}`;

export const listRecordingIds = (paths) =>
  paths.filter((path) => path.endsWith('.wav')).map((path) => path.replace('.wav', ''));

export async function readAudioInfo(path) {
  if ((await getFileSize(path)) <= WAV_HEADER_BYTES) return { frameCount: 0, durationMs: 0 };
  const { frameCount, sampleRate } = parseWavHeader(await readBytes(path, 0, WAV_HEADER_BYTES));
  const durationMs = sampleRate > 0 ? Math.round((1000 * frameCount) / sampleRate) : 0;
  return { frameCount, sampleRate, durationMs };
}

export const getFrameOffset = (frame) => WAV_HEADER_BYTES + frame * BYTES_PER_SAMPLE;

export const writeAudioHeader = (path, { frameCount, sampleRate }) =>
  writeBytes(path, 0, createWavHeader(frameCount, sampleRate));

export const writeMetadata = (recording) =>
  replaceText(getMetadataPath(recording.id), serializeEnvelope(recording));

/** Null when the file is missing or damaged. */
export async function readMetadata(id) {
  const text = await readText(getMetadataPath(id));
  try {
    return parse(RECORDING, parseEnvelope(text));
  } catch {
    return null;
  }
}

export const appendTimeline = (id, entry) =>
  appendText(getTimelinePath(id), `${JSON.stringify(entry)}\n`);

/** A line that a kill cut short is skipped. */
function parseTimelineLine(line) {
  try {
    return [JSON.parse(line)];
  } catch {
    return [];
  }
}

/** The voice events and the waveform peaks of a whole recording. */
export async function readTimeline(id) {
  const entries = (await readText(getTimelinePath(id))).split('\n').flatMap(parseTimelineLine);
  return {
    events: entries.flatMap((entry) => entry.events),
    peaks: entries.flatMap((entry) => entry.peaks),
  };
}
