import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { EXPORT_FORMATS, FORMATS_BY_SOURCE } from '../../constants/recordings';
import { typography } from '../../constants/theme';
import { formatDuration } from '../../utils/format';
import Banner from '../Banner';
import Button from '../Button';
import OptionGrid from '../OptionGrid';
import Panel from '../Panel';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import { useExport } from './useExport';

/** The menu opens in place: iOS cannot present its share sheet while a modal is closing. */
export default function ExportPanel({ recording }) {
  const { t } = useTranslation();
  const { runningFormat, progress, failedFormat, startExport, cancelExport } = useExport(recording);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const options = Object.entries(EXPORT_FORMATS).map(([id, { label }]) => {
    const isAvailable = FORMATS_BY_SOURCE[recording.source].includes(id);
    const detail = t(isAvailable ? `export.details.${id}` : 'export.simulatorOnly');
    return { id, label, detail, disabled: !isAvailable };
  });

  function selectFormat(option) {
    setIsMenuOpen(false);
    startExport(option.id);
  }

  if (runningFormat) {
    const { percent, secondsLeft } = progress;
    return (
      <Panel>
        <Row
          testID="export-progress"
          title={t('export.running', { format: EXPORT_FORMATS[runningFormat].label })}
          detail={
            secondsLeft === null
              ? t('export.starting')
              : t('export.timeLeft', { time: formatDuration(1000 * secondsLeft) })
          }
          trailing={<Text style={typography.value}>{t('units.percent', { value: percent })}</Text>}
        >
          <ProgressBar fraction={percent / 100} />
        </Row>
        <Button
          testID="cancel-export"
          variant="secondary"
          label={t('common.cancel')}
          onPress={cancelExport}
        />
      </Panel>
    );
  }

  if (isMenuOpen) {
    return (
      <>
        <OptionGrid options={options} columns={[3, 3]} onSelect={selectFormat} />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => setIsMenuOpen(false)}
        />
      </>
    );
  }

  return (
    <>
      {failedFormat && (
        <Banner
          tone="error"
          message={t('export.failed', { format: EXPORT_FORMATS[failedFormat].label })}
          action={<Button label={t('common.retry')} onPress={() => startExport(failedFormat)} />}
        />
      )}
      <Button
        testID="export"
        icon="share-outline"
        label={t('export.title')}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );
}
