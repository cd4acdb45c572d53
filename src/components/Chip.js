import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, surfaces } from '../constants/theme';
import CompactText from './CompactText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Chip({ label, icon, isActive, hasMenu, style, ...props }) {
  const color = isActive ? colors.amber : colors.text;
  return (
    <Touchable style={[styles.chip, isActive && surfaces.selected, style]} {...props}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <CompactText style={[styles.label, { color }]}>{label}</CompactText>
      {hasMenu && <Icon name="chevron-down" size={12} color={colors.textMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...surfaces.glass,
    height: sizes.compactTarget,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
