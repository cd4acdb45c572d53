import * as v from 'valibot';
import { CHORD_TYPES, DEFAULT_CHORD_TYPE_ID } from '../../constants/chordTypes';
import { DEFAULT_ZOOM, MAX_TRANSPOSE, MAX_ZOOM, MIN_ZOOM } from '../../constants/guitar';
import { DEFAULT_INSTRUMENT_ID, INSTRUMENTS } from '../../constants/instruments';
import {
  BUFFER_FRAME_SIZES,
  INPUT_GAIN_DB,
  LANGUAGE_SETTINGS,
  PLAY_MODES,
} from '../../constants/options';
import { PEDAL_KINDS, PEDAL_PARAMS } from '../../constants/pedals';
import { EXPORT_FORMATS, FORMATS_BY_SOURCE } from '../../constants/recordings';
import { DEFAULT_SCALE_ID, SCALES } from '../../constants/scales';
import { MAX_STRING_OFFSET, STANDARD_TUNING } from '../../constants/tunings';
import { NOTE_NAME_STYLES } from '../../music/noteNames';
import { defineId, defineInteger, defineList, defineNumber, defineSettings } from './schemaHelpers';

const PITCH_CLASS = defineInteger(0, 11);
const PITCH_CLASS_A = 9;

const CUSTOM_TUNING = v.object({
  id: v.string(),
  name: v.string(),
  openNotes: v.tuple(
    STANDARD_TUNING.openNotes.map((note) =>
      defineInteger(note - MAX_STRING_OFFSET, note + MAX_STRING_OFFSET)
    )
  ),
  custom: v.literal(true),
});

function definePedal(kind) {
  const params = Object.entries(PEDAL_PARAMS[kind]).map(([name, { min, max, defaultValue }]) => [
    name,
    [defineNumber(min, max), defaultValue],
  ]);
  return v.object({
    id: v.string(),
    kind: v.literal(kind),
    enabled: v.boolean(),
    order: v.number(),
    params: defineSettings(Object.fromEntries(params)),
  });
}

const PEDALS = defineList(v.variant('kind', PEDAL_KINDS.map(definePedal)));
const TIMESTAMP = v.pipe(v.string(), v.isoTimestamp());

const PRESET = v.object({
  id: v.string(),
  name: v.string(),
  pedals: PEDALS,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

export const RECORDING = v.object({
  id: v.string(),
  name: v.string(),
  source: v.picklist(Object.keys(FORMATS_BY_SOURCE)),
  createdAt: TIMESTAMP,
  durationMs: v.number(),
  audioPath: v.string(),
  presetSnapshot: PEDALS,
  instrumentId: defineId(INSTRUMENTS),
  state: v.picklist(['recording', 'saved', 'failed']),
});

const EXPORT_JOB = v.object({
  id: v.string(),
  recordingId: v.string(),
  format: v.picklist(Object.keys(EXPORT_FORMATS)),
  status: v.picklist(['running', 'done', 'error']),
  progress: defineNumber(0, 1),
  outputPath: v.nullable(v.string()),
  error: v.nullable(v.string()),
});

/** The schema of each stored document, by name. */
export const DOCUMENT_SCHEMAS = {
  preferences: defineSettings({
    language: [v.picklist(LANGUAGE_SETTINGS), 'device'],
    noteNameStyle: [v.picklist(NOTE_NAME_STYLES), 'letter'],
  }),
  playSettings: defineSettings({
    instrumentId: [defineId(INSTRUMENTS), DEFAULT_INSTRUMENT_ID],
    tuningId: [v.string(), STANDARD_TUNING.id],
    transpose: [defineInteger(-MAX_TRANSPOSE, MAX_TRANSPOSE), 0],
    mode: [v.picklist(PLAY_MODES), 'solo'],
    root: [PITCH_CLASS, PITCH_CLASS_A],
    scaleId: [defineId(SCALES), DEFAULT_SCALE_ID],
    chordTypeId: [defineId(CHORD_TYPES), DEFAULT_CHORD_TYPE_ID],
    zoom: [defineNumber(MIN_ZOOM, MAX_ZOOM), DEFAULT_ZOOM],
    leftHanded: [v.boolean(), false],
    letRing: [v.boolean(), true],
    labelMode: [v.picklist(['names', 'degrees']), 'names'],
    recentChords: [
      defineList(v.object({ root: PITCH_CLASS, chordTypeId: defineId(CHORD_TYPES) })),
      [],
    ],
  }),
  tunings: defineList(CUSTOM_TUNING),
  audioSettings: defineSettings({
    bufferFrames: [v.picklist(BUFFER_FRAME_SIZES), 128],
    inputGainDb: [defineNumber(INPUT_GAIN_DB.min, INPUT_GAIN_DB.max), 0],
    monitor: [v.boolean(), true],
    lastLatencyMs: [v.nullable(v.number()), null],
  }),
  pedals: PEDALS,
  presets: defineList(PRESET),
  lessonProgress: defineList(
    v.object({
      lessonId: v.string(),
      bestScore: defineInteger(0, 100),
      completed: v.boolean(),
      updatedAt: TIMESTAMP,
    })
  ),
  license: defineSettings({
    vip: [v.boolean(), false],
    productId: [v.nullable(v.string()), null],
    verifiedAt: [v.nullable(TIMESTAMP), null],
  }),
  recordings: defineList(RECORDING),
  exportJobs: defineList(EXPORT_JOB),
};
