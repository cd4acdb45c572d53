import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { spacing, typography } from '../constants/theme';
import Banner from './Banner';
import Button from './Button';
import ButtonRow from './ButtonRow';

/** The question before a destructive action, as the content of a Sheet. */
export default function Confirmation({ message, confirmLabel, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('idle');

  async function confirmAction() {
    setStatus('busy');
    try {
      await onConfirm();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <View style={styles.container}>
      <Text style={typography.row}>{message}</Text>
      {status === 'failed' && <Banner tone="error" message={t('common.deleteFailed')} />}
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button
          testID="confirm"
          variant="danger"
          label={confirmLabel ?? t('common.delete')}
          isBusy={status === 'busy'}
          onPress={confirmAction}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
