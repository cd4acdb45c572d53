import { memo, useMemo } from 'react';
import { FRETS } from '../../constants/guitar';
import FretColumn from './FretColumn';
import { MarkerContext } from './FretMarkers';

/** Everything over the strings. Markers travel by context, past the columns' animated views. */
function MarkerLayer({ positions, height, size, playedCells, markers, barres, setup, namer }) {
  const content = useMemo(
    () => ({ markers, barres, setup, namer }),
    [markers, barres, setup, namer]
  );
  return (
    <MarkerContext value={content}>
      {FRETS.map((fret) => (
        <FretColumn
          key={fret}
          fret={fret}
          positions={positions}
          height={height}
          size={size}
          playedCells={playedCells}
        />
      ))}
    </MarkerContext>
  );
}

export default memo(MarkerLayer);
