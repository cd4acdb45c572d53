import { useTranslation } from 'react-i18next';
import { SCALES } from '../../constants/scales';
import { usePlaySetting, useScale, useUpdatePlaySettings } from '../../contexts/usePlaySettings';
import { spellScale } from '../../music/spelling';
import { modulo } from '../../utils/math';
import Chip from '../Chip';
import Stepper from '../Stepper';
import CatalogPicker from './CatalogPicker';
import RootPicker from './RootPicker';
import ScaleRunButton from './ScaleRunButton';

export default function ScaleControls({ scaleMode, viewStore }) {
  const { t } = useTranslation();
  const root = usePlaySetting('root');
  const labelMode = usePlaySetting('labelMode');
  const scale = useScale();
  const updateSettings = useUpdatePlaySettings();
  const { positions, positionNumber, selectPosition } = scaleMode;
  const showsDegrees = labelMode === 'degrees';
  const showsAll = positionNumber === 0;
  const stepPosition = (step) =>
    selectPosition(modulo(positionNumber + step, positions.length + 1));

  return (
    <>
      <RootPicker
        root={root}
        spellRoot={(candidate) => spellScale(candidate, scale)}
        onSelect={(value) => updateSettings({ root: value })}
      />
      <CatalogPicker
        testID="pick-scale"
        title={t('play.scale')}
        catalog={SCALES}
        catalogName="scales"
        selectedItem={scale}
        onSelect={(scaleId) => updateSettings({ scaleId })}
      />
      <Chip
        testID="show-degrees"
        role="switch"
        aria-checked={showsDegrees}
        aria-label={t('play.showDegrees')}
        label={t('play.degreesShort')}
        isActive={showsDegrees}
        onPress={() => updateSettings({ labelMode: showsDegrees ? 'names' : 'degrees' })}
      />
      <Stepper
        testID="position"
        text={showsAll ? t('play.allPositions') : t('play.position', { number: positionNumber })}
        minTextWidth={40}
        previous={{
          testID: 'previous-position',
          label: t('play.previousPosition'),
          onPress: () => stepPosition(-1),
        }}
        next={{
          testID: 'next-position',
          label: t('play.nextPosition'),
          onPress: () => stepPosition(1),
        }}
      />
      <ScaleRunButton
        cells={showsAll ? positions[0] : positions[positionNumber - 1]}
        root={showsAll ? root : null}
        viewStore={viewStore}
      />
    </>
  );
}
