import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { PEDAL_PARAMS } from '../../constants/pedals';
import { colors, pedalColors, radii, typography } from '../../constants/theme';
import IconButton from '../IconButton';
import Toggle from '../Toggle';
import RotaryControl from './RotaryControl';

export default function PedalCard({ pedal, actions, dragHandle }) {
  const { t } = useTranslation();
  const name = t(`pedals.kinds.${pedal.kind}`);

  return (
    <View testID="pedal" style={styles.card}>
      <View style={styles.header}>
        {dragHandle}
        <Toggle
          label={name}
          value={pedal.enabled}
          onChange={(enabled) => actions.setEnabled(pedal.id, enabled)}
          style={styles.toggle}
        >
          <Text testID="pedal-name" style={styles.name}>
            {name}
          </Text>
        </Toggle>
        <IconButton
          icon="trash-outline"
          isPlain
          color={colors.textMuted}
          label={t('pedals.remove', { name })}
          onPress={() => actions.removePedal(pedal.id)}
        />
      </View>
      <View style={styles.knobs}>
        {Object.entries(PEDAL_PARAMS[pedal.kind]).map(([paramName, param]) => (
          <RotaryControl
            key={paramName}
            pedalName={name}
            label={t(`pedals.params.${paramName}`)}
            param={param}
            value={pedal.params[paramName]}
            color={pedal.enabled ? pedalColors[pedal.kind] : colors.textMuted}
            onChange={(value) => actions.setParam(pedal.id, paramName, value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: 6,
    borderRadius: radii.row,
    backgroundColor: colors.row,
  },
  header: { flexGrow: 1, flexBasis: 250, flexDirection: 'row', alignItems: 'center' },
  toggle: { flex: 1 },
  name: { ...typography.section, flex: 1, color: colors.amber },
  knobs: { flexGrow: 3, flexBasis: 250, flexDirection: 'row' },
});
