import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors } from '../constants/theme';

/** Decorative: the control around it carries the accessible name. */
export default function Icon({ name, size = 20, color = colors.text }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}
