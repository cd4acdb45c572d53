import { FRETS } from '../../constants/guitar';
import { createStore } from '../../utils/createStore';

const LABEL_TIMEOUT_MS = 700;

const getCellKey = ({ string, fret }) => `${string}-${fret}`;

/** Which cells show their name. One store per fret lists strings, so a note re-renders one fret. */
export function createPlayedCells() {
  const fretStores = FRETS.map(() => createStore([]));
  const timers = new Map();
  let heldCells = new Map();

  function hideCell(cell) {
    if (heldCells.has(getCellKey(cell))) return;
    const store = fretStores[cell.fret];
    store.setState(store.getState().filter((string) => string !== cell.string));
  }

  function showCell(cell, durationMs = LABEL_TIMEOUT_MS) {
    const store = fretStores[cell.fret];
    if (!store.getState().includes(cell.string)) store.setState([...store.getState(), cell.string]);
    clearTimeout(timers.get(getCellKey(cell)));
    timers.set(
      getCellKey(cell),
      setTimeout(() => hideCell(cell), durationMs)
    );
  }

  /** A held cell stays shown, and its timeout starts again when the finger leaves it. */
  function setHeldCells(cells) {
    const previousCells = heldCells;
    heldCells = new Map(cells.map((cell) => [getCellKey(cell), cell]));
    previousCells.forEach((cell, key) => {
      if (!heldCells.has(key)) showCell(cell);
    });
  }

  return { fretStores, showCell, setHeldCells };
}
