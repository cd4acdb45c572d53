import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { EXPORT_FORMATS, FORMATS_BY_SOURCE } from '../../constants/recordings';
import { colors, radii, spacing, typography } from '../../constants/theme';
import { formatDuration } from '../../utils/format';
import Button from '../Button';
import Icon from '../Icon';
import Row from '../Row';
import { describeRecording } from './describeRecording';

const SOURCE_ICONS = { simulator: 'musical-notes', live: 'mic' };

/** `onEdit` receives { action: 'rename' | 'delete', recording }. */
function RecordingRow({ recording, onOpen, onEdit }) {
  const { t } = useTranslation();
  const isSwipedRef = useRef(false);
  const formats = FORMATS_BY_SOURCE[recording.source].map((format) => EXPORT_FORMATS[format].label);
  const tags = recording.state === 'failed' ? [t('recordings.interrupted'), ...formats] : formats;

  function renderActions(progress, translation, swipeable) {
    const getActionProps = (action) => ({
      testID: `swipe-${action}`,
      label: t(`common.${action}`),
      tabIndex: -1,
      style: styles.action,
      onPress() {
        swipeable.close();
        onEdit({ action, recording });
      },
    });
    // Screen readers and keyboards find both actions on the recording's own screen.
    return (
      <View aria-hidden style={styles.actions}>
        <Button {...getActionProps('rename')} />
        <Button variant="danger" {...getActionProps('delete')} />
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderActions}
      // A mouse swipe ends in a click on the row, which must not open it.
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
    >
      <Row
        testID="recording-row"
        title={recording.name}
        detail={`${describeRecording(recording, t)}\n${tags.join(' · ')}`}
        leading={<Icon name={SOURCE_ICONS[recording.source]} size={22} color={colors.amber} />}
        trailing={<Text style={typography.value}>{formatDuration(recording.durationMs)}</Text>}
        onPress={() => !isSwipedRef.current && onOpen(recording)}
      />
    </Swipeable>
  );
}

export default memo(RecordingRow);

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.xs, paddingLeft: spacing.xs },
  action: { borderRadius: radii.row },
});
