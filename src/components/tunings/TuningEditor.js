import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { DEFAULT_VELOCITY, STRINGS } from '../../constants/guitar';
import { spacing, typography } from '../../constants/theme';
import {
  MAX_STRING_OFFSET,
  MAX_TUNING_NAME_LENGTH,
  STANDARD_TUNING,
} from '../../constants/tunings';
import { useSound } from '../../contexts/SoundContext';
import { useNoteNameStyle } from '../../contexts/usePreferences';
import { formatPitch } from '../../music/noteNames';
import { spellTuning } from '../../music/spelling';
import Button from '../Button';
import Confirmation from '../Confirmation';
import NameForm from '../NameForm';
import Stepper from '../Stepper';

const PREVIEW_MS = 900;

export default function TuningEditor({ draft, onChange, onSave, onDelete }) {
  const { t } = useTranslation();
  const { guitar } = useSound();
  const noteNameStyle = useNoteNameStyle();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const noteNames = spellTuning(draft.openNotes);

  function getStepProps(index, step) {
    const string = STRINGS[index];
    const midi = draft.openNotes[index] + step;
    return {
      icon: step > 0 ? 'add' : 'remove',
      label: t(step > 0 ? 'tuningSheet.raise' : 'tuningSheet.lower', { string }),
      disabled: Math.abs(midi - STANDARD_TUNING.openNotes[index]) > MAX_STRING_OFFSET,
      onPress() {
        guitar.playNotes([
          { string, fret: 0, midi, velocity: DEFAULT_VELOCITY, durMs: PREVIEW_MS },
        ]);
        onChange({
          openNotes: draft.openNotes.map((note, other) => (other === index ? midi : note)),
        });
      },
    };
  }

  if (isConfirmingDelete) {
    return (
      <Confirmation
        message={t('common.deleteQuestion', { name: draft.name })}
        onConfirm={onDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    );
  }

  return (
    <>
      <NameForm
        label={t('common.name')}
        text={draft.name}
        maxLength={MAX_TUNING_NAME_LENGTH}
        onChangeText={(name) => onChange({ name })}
        onSave={onSave}
      />
      <View style={styles.strings}>
        {STRINGS.map((string, index) => (
          <View key={string} style={styles.string}>
            <Text style={typography.label}>{t('tuningSheet.string', { string })}</Text>
            <Stepper
              testID={`open-note-${string}`}
              isCompact={false}
              minTextWidth={56}
              text={formatPitch(noteNames[index], draft.openNotes[index], noteNameStyle)}
              previous={getStepProps(index, -1)}
              next={getStepProps(index, 1)}
            />
          </View>
        ))}
      </View>
      {draft.id && (
        <Button
          variant="secondary"
          icon="trash"
          label={t('tuningSheet.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginVertical: spacing.xs,
  },
  string: { flexGrow: 1, flexBasis: '33%', minWidth: 144, alignItems: 'center', gap: spacing.xs },
});
