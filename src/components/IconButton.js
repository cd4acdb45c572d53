import { StyleSheet } from 'react-native';
import { colors, radii, sizes, surfaces } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color = colors.text,
  isCompact,
  isPlain,
  isActive,
  ...props
}) {
  const size = isCompact ? sizes.compactTarget : sizes.target;
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size },
        !isPlain && surfaces.glass,
        isActive && surfaces.selected,
      ]}
      {...props}
    >
      <Icon name={icon} color={isActive ? colors.amber : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
