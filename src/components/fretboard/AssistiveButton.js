import { View } from 'react-native';

const ACTIONS = [{ name: 'activate' }];

/** A button for screen readers only. A finger's touch passes on to the neck's touch surface. */
export default function AssistiveButton({ label, onActivate, style, children }) {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      // VoiceOver's double tap calls the first handler, and TalkBack's the second.
      onAccessibilityTap={onActivate}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onActivate}
      style={style}
    >
      {children}
    </View>
  );
}
