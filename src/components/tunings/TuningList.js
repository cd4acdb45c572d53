import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { TUNINGS } from '../../constants/tunings';
import { useNoteNameStyle } from '../../contexts/usePreferences';
import { useTunings } from '../../contexts/useTunings';
import Button from '../Button';
import IconButton from '../IconButton';
import OptionGrid from '../OptionGrid';
import { formatOpenNotes, getTuningName } from './tuningLabels';

export default function TuningList({ onSelect, onCreate, onEdit }) {
  const { t } = useTranslation();
  const { customTunings, tuning: selectedTuning } = useTunings();
  const noteNameStyle = useNoteNameStyle();

  const createOption = (tuning) => ({
    id: tuning.id,
    label: getTuningName(tuning, t),
    detail: formatOpenNotes(tuning.openNotes, noteNameStyle),
  });

  return (
    <>
      {customTunings.map((tuning) => (
        <View key={tuning.id} style={styles.customRow}>
          <View style={styles.customOption}>
            <OptionGrid
              options={[createOption(tuning)]}
              columns={[1, 1]}
              selectedId={selectedTuning.id}
              onSelect={onSelect}
            />
          </View>
          <IconButton
            icon="pencil"
            label={t('tuningSheet.edit', { name: tuning.name })}
            onPress={() => onEdit(tuning)}
          />
        </View>
      ))}
      <OptionGrid
        options={TUNINGS.map(createOption)}
        columns={[2, 4]}
        selectedId={selectedTuning.id}
        onSelect={onSelect}
      />
      <Button testID="new-tuning" icon="add" label={t('tuningSheet.create')} onPress={onCreate} />
    </>
  );
}

const styles = StyleSheet.create({
  customRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  customOption: { flex: 1 },
});
