import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../constants/theme';
import { clamp } from '../utils/math';
import { getAdjustableProps } from './getAdjustableProps';

/** The wrapper carries the accessibility, since the library's web build has no value or tab stop. */
export default function ValueSlider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  accessibleStep = step,
  onChange,
  disabled,
  testID,
  style,
  ...sliderProps
}) {
  const adjustableProps = getAdjustableProps({
    label,
    valueText,
    fraction: (value - min) / (max - min),
    onStep(direction) {
      if (!disabled) onChange(clamp(value + direction * accessibleStep, min, max));
    },
  });

  return (
    <View
      testID={testID}
      aria-disabled={disabled}
      style={[disabled && styles.disabled, style]}
      {...adjustableProps}
    >
      <View aria-hidden>
        <Slider
          // The library reads a value of 0 as the minimum, so the range is shifted to start at 0.
          value={value - min}
          maximumValue={max - min}
          step={step}
          disabled={disabled}
          tapToSeek
          onValueChange={(offset) => onChange(min + offset)}
          minimumTrackTintColor={colors.amber}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.amber}
          style={styles.slider}
          {...sliderProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.compactTarget },
  disabled: { opacity: 0.4 },
});
