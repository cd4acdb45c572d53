export const PLAY_MODES = ['solo', 'scales', 'chords'];
export const LANGUAGES = ['en', 'es'];
export const LANGUAGE_SETTINGS = ['device', ...LANGUAGES];
export const BUFFER_FRAME_SIZES = [64, 128, 256, 512];
export const INPUT_GAIN_DB = { min: -12, max: 24 };
