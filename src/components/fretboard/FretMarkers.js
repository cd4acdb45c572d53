import { createContext, use } from 'react';
import { Path, Rect } from 'react-native-svg';
import { STRINGS } from '../../constants/guitar';
import { colors } from '../../constants/theme';
import { useStore } from '../../contexts/useStore';
import { getStringY } from '../../music/neckGeometry';
import { getMidi } from '../../music/notes';
import Marker from './Marker';

/** { markers, barres, setup, namer } for the whole neck. */
export const MarkerContext = createContext(null);

const createCrossPath = (x, y, radius) =>
  `M${x - radius} ${y - radius}l${2 * radius} ${2 * radius}m0 ${-2 * radius}l${-2 * radius} ${2 * radius}`;

/** The dots of one fret. It alone re-renders when a note on that fret is played. */
export default function FretMarkers({ fret, x, height, size, playedCells }) {
  const { markers, barres, setup, namer } = use(MarkerContext);
  const playedStrings = useStore(playedCells.fretStores[fret]);
  const fretMarkers = markers.filter((marker) => marker.fret === fret);

  function renderBarre({ firstString, lastString }) {
    const top = getStringY(height, firstString) - size / 2;
    const bottom = getStringY(height, lastString) + size / 2;
    return (
      <Rect
        key={firstString}
        testID={`barre-${fret}`}
        x={x - size / 2}
        y={top}
        width={size}
        height={bottom - top}
        rx={size / 2}
        fill={colors.ivory}
        fillOpacity={0.55}
      />
    );
  }

  function renderCell(string) {
    const marker = fretMarkers.find((candidate) => candidate.string === string);
    const isPlayed = playedStrings.includes(string);
    const y = getStringY(height, string);
    if (!marker && !isPlayed) return null;
    if (marker?.kind === 'muted' && !isPlayed) {
      return (
        <Path
          key={string}
          testID={`muted-${string}`}
          d={createCrossPath(x, y, size / 4)}
          stroke={colors.dangerText}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      );
    }
    return (
      <Marker
        key={string}
        testID={`marker-${string}-${fret}`}
        x={x}
        y={y}
        size={size}
        label={isPlayed ? namer.getName(getMidi(setup, { string, fret })) : marker.label}
        isRoot={marker?.kind === 'root'}
        isDimmed={marker?.isDimmed}
        isPlayed={isPlayed}
      />
    );
  }

  return (
    <>
      {barres.filter((barre) => barre.fret === fret).map(renderBarre)}
      {STRINGS.map(renderCell)}
    </>
  );
}
