import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, spacing, typography } from '../constants/theme';
import Icon from './Icon';
import Toggle from './Toggle';
import Touchable from './Touchable';

/**
 * A row of a Panel. With `onPress` it is a button, with `toggle` (Toggle props) a switch, and
 * otherwise a heading above `children`.
 */
export default function Row({
  title,
  detail,
  leading,
  trailing,
  toggle,
  onPress,
  isDanger,
  children,
  ...props
}) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text style={[typography.row, isDanger && styles.dangerTitle]}>{title}</Text>
        {detail && <Text style={typography.meta}>{detail}</Text>}
      </View>
      {trailing}
    </>
  );

  if (toggle) {
    return (
      <Toggle label={title} style={[styles.row, styles.line]} {...toggle} {...props}>
        {content}
      </Toggle>
    );
  }
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={[styles.row, styles.line]} {...props}>
        {content}
        <Icon name="chevron-forward" size={16} color={colors.textMuted} />
      </Touchable>
    );
  }
  return (
    <View style={styles.row} {...props}>
      <View style={styles.line}>{content}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.row,
    backgroundColor: colors.row,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  dangerTitle: { color: colors.dangerText },
});
