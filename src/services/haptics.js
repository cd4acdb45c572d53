import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function triggerPluckHaptic() {
  // A browser logs an error for a vibration before the first completed tap.
  if (globalThis.navigator?.userActivation?.hasBeenActive === false) return;
  // A device without a vibration motor rejects, and the note has sounded by now.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
