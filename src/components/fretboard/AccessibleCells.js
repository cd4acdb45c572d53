import { memo, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { STRING_COUNT } from '../../constants/guitar';
import {
  getFretCenterX,
  getFretWidth,
  getStringY,
  getVisibleFrets,
} from '../../music/neckGeometry';
import { isSameCell, listCells } from '../../music/notes';
import AssistiveButton from './AssistiveButton';

/** Always true in a browser, which does not tell. */
function useIsScreenReaderEnabled() {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription?.remove();
  }, []);
  return isEnabled;
}

function getCellFrame(view, { string, fret }) {
  const width = getFretWidth(view, fret);
  const height = view.height / STRING_COUNT;
  const left = getFretCenterX(view, fret) - width / 2;
  return {
    position: 'absolute',
    left,
    top: getStringY(view.height, string) - height / 2,
    width,
    height,
  };
}

function describeMarker(marker, t) {
  if (!marker || marker.kind === 'muted') return null;
  if (marker.finger === 0) return t('play.cellOpenInChord');
  if (marker.finger > 0) return t('play.cellFinger', { finger: marker.finger });
  return t(`play.markerKinds.${marker.kind}`);
}

function renderCells({ view, setup, namer, markers, onPlayCell }, t) {
  const { minFret, maxFret } = getVisibleFrets(view);
  return listCells(setup)
    .filter(({ fret }) => fret >= minFret && fret <= maxFret)
    .map((cell) => {
      const name = t('play.cell', { ...cell, note: namer.getName(cell.midi) });
      const marker = markers.find((candidate) => isSameCell(candidate, cell));
      return (
        <AssistiveButton
          key={`${cell.string}-${cell.fret}`}
          label={[name, describeMarker(marker, t)].filter(Boolean).join(', ')}
          onActivate={() => onPlayCell(cell)}
          style={getCellFrame(view, cell)}
        />
      );
    });
}

/** One named button per visible cell. They update at low priority, after what is drawn. */
function AccessibleCells(props) {
  const { t } = useTranslation();
  const isEnabled = useIsScreenReaderEnabled();
  const deferredProps = useDeferredValue(isEnabled ? props : null);
  return useMemo(() => deferredProps && renderCells(deferredProps, t), [deferredProps, t]);
}

export default memo(AccessibleCells);
