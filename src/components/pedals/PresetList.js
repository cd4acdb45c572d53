import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { MAX_PRESET_NAME_LENGTH } from '../../constants/pedals';
import { spacing, typography } from '../../constants/theme';
import { usePresets } from '../../contexts/usePedalboard';
import Confirmation from '../Confirmation';
import IconButton from '../IconButton';
import NameForm from '../NameForm';
import Row from '../Row';
import { formatChain } from './formatChain';

export default function PresetList({ nameText, onChangeNameText, onLoad }) {
  const { t } = useTranslation();
  const { presets, savePreset, deletePreset } = usePresets();
  const [presetToDelete, setPresetToDelete] = useState(null);

  if (presetToDelete) {
    return (
      <Confirmation
        message={t('common.deleteQuestion', { name: presetToDelete.name })}
        onConfirm={() => deletePreset(presetToDelete.id).then(() => setPresetToDelete(null))}
        onCancel={() => setPresetToDelete(null)}
      />
    );
  }

  return (
    <>
      <NameForm
        label={t('pedals.presetName')}
        text={nameText}
        maxLength={MAX_PRESET_NAME_LENGTH}
        onChangeText={onChangeNameText}
        onSave={(name) => savePreset(name).then(() => onChangeNameText(''))}
      />
      {presets.length === 0 && <Text style={styles.empty}>{t('pedals.noPresets')}</Text>}
      {presets.map((preset) => (
        <View key={preset.id} style={styles.line}>
          <View style={styles.preset}>
            <Row
              testID="preset-row"
              title={preset.name}
              detail={formatChain(preset.pedals, t)}
              onPress={() => onLoad(preset)}
            />
          </View>
          <IconButton
            icon="trash-outline"
            label={t('common.deleteItem', { name: preset.name })}
            onPress={() => setPresetToDelete(preset)}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { ...typography.subtitle, padding: spacing.md, textAlign: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  preset: { flex: 1 },
});
