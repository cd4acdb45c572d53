import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path, Text } from 'react-native-svg';
import { colors, SYSTEM_FONT_FAMILY } from '../../constants/theme';
import { useStore } from '../../contexts/useStore';
import Drawing from '../fretboard/Drawing';
import { BAR_MARGIN, getLaneY, getNoteRadius } from './highwayLayout';

// A result changes the symbol as well as the color.
const RESULT_LOOKS = {
  pending: { fill: colors.amber },
  hit: { fill: colors.teal, symbolPath: 'M-3.5 0l2.5 3l4.5 -6' },
  missed: { fill: colors.danger, symbolPath: 'M-3 -3l6 6m0 -6l-6 6' },
};

/** One bar of tablature. Each is a small drawing of its own, so a result redraws only its bar. */
function HighwayBar({ runnerState, notes, firstNoteIndex, chordSymbol, left, width, height }) {
  const resultText = useStore(runnerState, ({ results }) =>
    results.slice(firstNoteIndex, firstNoteIndex + notes.length).join()
  );
  const results = resultText.split(',');
  const radius = getNoteRadius(height);

  function renderNote({ x, string, fret }, index) {
    const { fill, symbolPath } = RESULT_LOOKS[results[index]];
    return (
      <G
        key={index}
        testID={`highway-${results[index]}`}
        transform={`translate(${BAR_MARGIN + x} ${getLaneY(height, string)})`}
      >
        <Circle r={radius} fill={fill} stroke={colors.background} />
        {symbolPath ? (
          <Path d={symbolPath} fill="none" stroke={colors.textOnLight} strokeWidth={2} />
        ) : (
          <Text
            y={radius * 0.52}
            fill={colors.textOnLight}
            fontFamily={SYSTEM_FONT_FAMILY}
            fontSize={radius * (fret > 9 ? 1.25 : 1.5)}
            fontWeight="700"
            textAnchor="middle"
          >
            {String(fret)}
          </Text>
        )}
      </G>
    );
  }

  return (
    <Drawing
      width={width + BAR_MARGIN}
      height={height}
      style={[styles.bar, { left: left - BAR_MARGIN }]}
    >
      <Path d={`M1 ${getLaneY(height, 1)}V${getLaneY(height, 6)}`} stroke={colors.textMuted} />
      {chordSymbol && (
        <Text
          x={BAR_MARGIN + radius + 3}
          y={14}
          fill={colors.text}
          fontFamily={SYSTEM_FONT_FAMILY}
          fontSize={13}
          fontWeight="700"
        >
          {chordSymbol}
        </Text>
      )}
      {notes.map(renderNote)}
    </Drawing>
  );
}

export default memo(HighwayBar);

const styles = StyleSheet.create({
  bar: { position: 'absolute' },
});
