// While the engine runs, it alone sets the iOS audio session. Both categories ignore the silent
// switch, and mixing lets a backing track from another app play on.
export const PLAYBACK_SESSION = {
  iosCategory: 'playback',
  iosMode: 'default',
  iosOptions: ['mixWithOthers'],
};

/** Measurement mode turns the system's input processing off. */
export const INPUT_SESSION = {
  iosCategory: 'playAndRecord',
  iosMode: 'measurement',
  iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
};
