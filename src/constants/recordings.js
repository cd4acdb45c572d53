export const MAX_RECORDING_MINUTES = 30;
export const MAX_RECORDING_NAME_LENGTH = 60;
export const MIN_FREE_BYTES = 50 * 1024 * 1024;

export const EXPORT_FORMATS = {
  mid: { label: 'MIDI', mimeType: 'audio/midi', UTI: 'public.midi-audio' },
  mp3: { label: 'MP3', mimeType: 'audio/mpeg', UTI: 'public.mp3' },
  ogg: { label: 'OGG', mimeType: 'audio/ogg', UTI: 'org.xiph.ogg-audio' },
};

/** Only the simulator knows which notes were played. */
export const FORMATS_BY_SOURCE = { simulator: ['mid', 'mp3', 'ogg'], live: ['mp3', 'ogg'] };

/** General MIDI program bytes by instrument type. */
export const MIDI_PROGRAMS = { classical: 24, acoustic: 25, electric: 27, overdrive: 29 };
