import { memo } from 'react';
import { FRETS, INLAY_FRETS } from '../../constants/guitar';
import FretWire from './FretWire';
import Inlay from './Inlay';
import Wood from './Wood';

/** Everything under the strings. */
function Neck({ positions, width, height, leftHanded, finish }) {
  const inlayRadius = Math.round(Math.min(height / 46, width / 80));
  return (
    <>
      <Wood
        positions={positions}
        width={width}
        height={height}
        leftHanded={leftHanded}
        finish={finish}
      />
      {INLAY_FRETS.map((fret) => (
        <Inlay radius={inlayRadius} key={fret} positions={positions} fret={fret} height={height} />
      ))}
      {FRETS.map((fret) => (
        <FretWire key={fret} positions={positions} fret={fret} height={height} />
      ))}
    </>
  );
}

export default memo(Neck);
