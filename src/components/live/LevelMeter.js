import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../../constants/theme';
import { useEngineState } from '../../contexts/SoundContext';
import { formatSigned } from '../../utils/format';
import { clamp } from '../../utils/math';
import ProgressBar from '../ProgressBar';
import Row from '../Row';

const FLOOR_DB = -60;
const MAX_FALL_DB = 3;

export default function LevelMeter() {
  const { t } = useTranslation();
  const { session } = useEngineState();
  const [levelDb, setLevelDb] = useState(FLOOR_DB);
  const isClipping = levelDb === 0;

  useEffect(
    () =>
      session.on('inputLevel', (level) => {
        const peakDb = Math.round(clamp(20 * Math.log10(level), FLOOR_DB, 0));
        setLevelDb((previousDb) => Math.max(peakDb, previousDb - MAX_FALL_DB));
      }),
    [session]
  );

  function describeLevel() {
    if (isClipping) return t('live.tooLoud');
    if (levelDb === FLOOR_DB) return t('live.noSignal');
    return t('units.decibels', { value: formatSigned(levelDb) });
  }

  return (
    <Row
      title={t('live.level')}
      trailing={
        <Text testID="input-level" style={[typography.value, isClipping && styles.clippingText]}>
          {describeLevel()}
        </Text>
      }
    >
      <ProgressBar
        fraction={1 - levelDb / FLOOR_DB}
        color={isClipping ? colors.danger : colors.teal}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  clippingText: { color: colors.dangerText },
});
