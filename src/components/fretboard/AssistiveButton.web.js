import { View } from 'react-native';

/** A button for screen readers and keyboards only. Pointers go to the neck's touch surface. */
export default function AssistiveButton({ label, isTabStop, onActivate, style, children }) {
  return (
    <View
      role="button"
      aria-label={label}
      tabIndex={isTabStop ? 0 : -1}
      // `detail` counts the clicks of a pointer, and so is 0 without one.
      onClick={(event) => event.detail === 0 && onActivate()}
      style={style}
    >
      {children}
    </View>
  );
}
