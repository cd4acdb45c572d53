import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

const GRADIENT_ENDS = {
  horizontal: { x2: '1', y2: '0' },
  vertical: { x2: '0', y2: '1' },
  diagonal: { x2: '1', y2: '1' },
};

/**
 * A decorative SVG that takes no touches. With `gradient` ({ direction, colors }), `children` is a
 * function that receives the gradient's paint.
 */
export default function Drawing({ width, height, gradient, style, children }) {
  const id = useId();
  const Gradient = gradient?.direction === 'radial' ? RadialGradient : LinearGradient;
  return (
    <View aria-hidden style={[styles.drawing, style]}>
      <Svg width={width} height={height}>
        {gradient && (
          <Defs>
            <Gradient id={id} {...GRADIENT_ENDS[gradient.direction]}>
              {gradient.colors.map((color, index, colors) => (
                <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
              ))}
            </Gradient>
          </Defs>
        )}
        {gradient ? children(`url(#${id})`) : children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
