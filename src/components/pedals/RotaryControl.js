import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { colors, typography } from '../../constants/theme';
import { getAdjustableProps } from '../getAdjustableProps';
import { convertTurnToValue, convertValueToTurn, formatParamValue } from './paramScale';

const SIZE = 60;
const ARC_RADIUS = 28;
const SWEEP_DEGREES = 270;
const START_DEGREES = 135;
const ARC_LENGTH = (2 * Math.PI * ARC_RADIUS * SWEEP_DEGREES) / 360;
const FULL_TURN_DISTANCE = 160;
const ACCESSIBLE_STEP = 0.05;

const renderArc = (fraction, stroke) => (
  <Circle
    r={ARC_RADIUS}
    fill="none"
    stroke={stroke}
    strokeWidth={3}
    strokeDasharray={[fraction * ARC_LENGTH, 2 * ARC_LENGTH]}
  />
);

/** A knob that turns by a vertical drag. */
export default function RotaryControl({ pedalName, label, param, value, color, onChange }) {
  const { t } = useTranslation();
  const startTurnRef = useRef(0);
  const turn = convertValueToTurn(param, value);
  const valueText = formatParamValue(param, value, t);
  const setTurn = (nextTurn) => onChange(convertTurnToValue(param, nextTurn));

  // With no minimum distance, the knob wins the drag before the sheet can scroll.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => {
      startTurnRef.current = turn;
    })
    .onUpdate(({ translationY }) =>
      setTurn(startTurnRef.current - translationY / FULL_TURN_DISTANCE)
    );

  const adjustableProps = getAdjustableProps({
    label: `${pedalName}: ${label}`,
    fraction: turn,
    valueText,
    onStep: (direction) => setTurn(turn + direction * ACCESSIBLE_STEP),
  });

  return (
    <View style={styles.control} {...adjustableProps}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
            <G transform={`rotate(${START_DEGREES})`}>
              {renderArc(1, colors.track)}
              {renderArc(turn, color)}
              <Circle r={22} fill={colors.background} stroke={colors.track} />
              <Line
                x1={9}
                x2={18}
                stroke={color}
                strokeWidth={4}
                strokeLinecap="round"
                transform={`rotate(${turn * SWEEP_DEGREES})`}
              />
            </G>
          </Svg>
        </View>
      </GestureDetector>
      <Text style={[typography.meta, styles.text]}>{label}</Text>
      <Text style={[typography.value, styles.text]}>{valueText}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center' },
  text: { fontSize: 12, textAlign: 'center' },
});
