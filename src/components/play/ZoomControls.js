import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ZOOM_STEP } from '../../constants/guitar';
import { useStore } from '../../contexts/useStore';
import { zoomView } from '../../music/neckGeometry';
import { formatFactor } from '../../utils/format';
import Stepper from '../Stepper';

/** Between button steps, tenths are enough and change less often. */
const formatZoom = (zoom) =>
  formatFactor(zoom % ZOOM_STEP === 0 ? zoom : Math.round(10 * zoom) / 10);

/** Its own component, so that a pinch re-renders only this text. */
function ZoomText({ viewStore }) {
  return useStore(viewStore, (view) => formatZoom(view.zoom));
}

function ZoomControls({ viewStore }) {
  const { t } = useTranslation();

  function stepZoom(direction) {
    const view = viewStore.getState();
    // After a pinch, the first step lands on the next multiple of ZOOM_STEP.
    const roundToStep = direction > 0 ? Math.floor : Math.ceil;
    viewStore.setState(
      zoomView(view, (roundToStep(view.zoom / ZOOM_STEP) + direction) * ZOOM_STEP)
    );
  }

  return (
    <Stepper
      testID="zoom-level"
      text={<ZoomText viewStore={viewStore} />}
      minTextWidth={38}
      previous={{
        testID: 'zoom-out',
        icon: 'remove',
        label: t('play.zoomOut'),
        onPress: () => stepZoom(-1),
      }}
      next={{ testID: 'zoom-in', icon: 'add', label: t('play.zoomIn'), onPress: () => stepZoom(1) }}
    />
  );
}

export default memo(ZoomControls);
