export const PLAY_MODES = ['solo', 'scales', 'chords'];
export const LANGUAGES = ['en', 'es'];
export const LANGUAGE_SETTINGS = ['device', ...LANGUAGES];
