import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, spacing, typography } from '../constants/theme';
import Icon from './Icon';

const TONES = {
  warning: { icon: 'warning', color: colors.amber },
  error: { icon: 'alert-circle', color: colors.dangerText },
  success: { icon: 'checkmark-circle', color: colors.teal },
};

export default function Banner({ tone = 'warning', message, action, testID }) {
  const { icon, color } = TONES[tone];
  return (
    <View testID={testID} style={[styles.banner, { borderColor: color }]}>
      <Icon name={icon} color={color} />
      <Text role="alert" style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 12,
    borderWidth: 1,
    borderRadius: radii.row,
    backgroundColor: colors.panel,
  },
  message: { ...typography.subtitle, color: colors.text, flexGrow: 1, flexShrink: 1 },
});
