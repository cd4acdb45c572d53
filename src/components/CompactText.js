import { Text } from 'react-native';
import { COMPACT_FONT_SCALE, typography } from '../constants/theme';

/** One line of text for a control of fixed height. */
export default function CompactText({ style, ...props }) {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[typography.control, style]}
      {...props}
    />
  );
}
