import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../constants/theme';
import { parseName } from '../utils/names';
import Button from './Button';

/** A name field with its Save button. If `onSave` rejects, the text stays and an error shows. */
export default function NameForm({ label, text, onChangeText, maxLength, onSave, autoFocus }) {
  const { t } = useTranslation();
  const [errorKey, setErrorKey] = useState(null);
  const [isSaving, setIsSaving] = useState(false);

  async function submitName() {
    const { name, error } = parseName(text, maxLength);
    setErrorKey(error);
    if (error || isSaving) return;
    setIsSaving(true);
    try {
      await onSave(name);
    } catch {
      setErrorKey('saveFailed');
    }
    setIsSaving(false);
  }

  return (
    <View style={styles.form}>
      <Text style={typography.label}>{label}</Text>
      <View style={styles.line}>
        <TextInput
          testID="name-input"
          aria-label={label}
          aria-invalid={Boolean(errorKey)}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={submitName}
          autoFocus={autoFocus}
          selectTextOnFocus
          disableFullscreenUI
          enterKeyHint="done"
          keyboardAppearance="dark"
          style={[styles.input, errorKey && styles.invalidInput]}
        />
        <Button
          testID="save-name"
          label={t('common.save')}
          disabled={isSaving}
          onPress={submitName}
        />
      </View>
      {errorKey && (
        <Text role="alert" style={styles.error}>
          {t(`common.${errorKey}`, { maxLength })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  input: {
    ...typography.row,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.row,
    backgroundColor: colors.row,
  },
  invalidInput: { borderColor: colors.dangerText },
  error: { ...typography.subtitle, color: colors.dangerText },
});
