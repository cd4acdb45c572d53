import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { colors, radii, sizes, spacing, surfaces, typography } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { surface: { backgroundColor: colors.violet }, color: colors.text },
  accent: { surface: { backgroundColor: colors.amber }, color: colors.textOnLight },
  danger: { surface: { backgroundColor: colors.danger }, color: colors.textOnLight },
  secondary: { surface: surfaces.glass, color: colors.text },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy,
  disabled,
  style,
  ...props
}) {
  const { surface, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, surface, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { ...typography.control, fontSize: 15, flexShrink: 1, textAlign: 'center' },
});
