import { useEffect, useMemo, useState } from 'react';
import { usePlaySetting, useScale } from '../../contexts/usePlaySettings';
import { createScaleMarkers } from '../../music/markers';
import { revealFrets } from '../../music/neckGeometry';
import { createNoteNamer } from '../../music/noteNames';
import { getFretRange } from '../../music/notes';
import { listPositions } from '../../music/positions';
import { listScaleCells } from '../../music/scales';
import { spellScale } from '../../music/spelling';

/** What Scales mode shows. Position 0 is "All". */
export function useScaleMode({ mode, setup, noteNameStyle, viewStore }) {
  const root = usePlaySetting('root');
  const labelMode = usePlaySetting('labelMode');
  const scale = useScale();
  const [selection, setSelection] = useState({ scale, positionNumber: 0 });
  const positionNumber = selection.scale === scale ? selection.positionNumber : 0;
  const positions = useMemo(() => listPositions(setup, root, scale), [setup, root, scale]);
  const position = positions[positionNumber - 1];

  const display = useMemo(() => {
    const namer = createNoteNamer(spellScale(root, scale).pitchClassNames, noteNameStyle);
    const scaleCells = listScaleCells(setup, root, scale);
    return {
      namer,
      barres: [],
      markers: createScaleMarkers({ scaleCells, position, labelMode, namer }),
    };
  }, [setup, root, scale, position, labelMode, noteNameStyle]);

  useEffect(() => {
    if (mode !== 'scales' || !position) return;
    viewStore.setState(revealFrets(viewStore.getState(), getFretRange(position)));
  }, [mode, position, viewStore]);

  return {
    display,
    positions,
    positionNumber,
    selectPosition: (number) => setSelection({ scale, positionNumber: number }),
  };
}
