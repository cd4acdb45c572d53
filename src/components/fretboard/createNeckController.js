import { DEFAULT_VELOCITY, STRINGS } from '../../constants/guitar';
import { getMidi } from '../../music/notes';
import { createTouchRouter } from '../../music/touch/createTouchRouter';
import { triggerPluckHaptic } from '../../services/haptics';
import { createPlayedCells } from './createPlayedCells';
import { NUMBER_ROW_HEIGHT } from './layout';

const STRUM_INTERVAL_MS = 14;

/**
 * Connects touches to the guitar with no React in between. `getOptions` returns the current
 * { guitar, setup, letRing, chord, isViewLocked, onTouchNote }.
 */
export function createNeckController(viewStore, getOptions) {
  const playedCells = createPlayedCells();

  function playCells(cells) {
    const { guitar, setup, onTouchNote } = getOptions();
    const notes = cells
      .map((cell) => ({ velocity: DEFAULT_VELOCITY, ...cell, midi: getMidi(setup, cell) }))
      .filter((note) => note.midi !== null);
    guitar.playNotes(notes);
    if (notes.some((note) => !note.legato)) triggerPluckHaptic();
    notes.forEach((note) => onTouchNote?.(note));
  }

  const playCell = (cell) => playCells([cell]);
  const dampString = (string) => getOptions().guitar.dampString(string);
  const findChordCell = (string) =>
    getOptions().chord?.cells.find((cell) => cell.string === string);

  /** A muted string is damped, or the previous chord would ring on through this one. */
  function strumStrings(strings, velocity = DEFAULT_VELOCITY) {
    const cells = strings.map(findChordCell).filter(Boolean);
    playCells(
      cells.map(({ string, fret }, index) => ({
        string,
        fret,
        velocity,
        delayMs: index * STRUM_INTERVAL_MS,
        isUnlabelled: true,
      }))
    );
    strings.filter((string) => !findChordCell(string)).forEach(dampString);
  }

  const strumChord = () => strumStrings(STRINGS);

  const router = createTouchRouter({
    getView: viewStore.getState,
    isViewLocked: () => getOptions().isViewLocked,
    numberRowHeight: NUMBER_ROW_HEIGHT,
    listener: {
      onNote: playCell,
      onStringDamp: dampString,
      onStringRelease(string) {
        if (!getOptions().letRing) dampString(string);
      },
      onChordTap: strumChord,
      onChordString: (string, velocity) => strumStrings([string], velocity),
      onHeldCellsChange: playedCells.setHeldCells,
      onViewChange: viewStore.setState,
      onCancel: () => getOptions().guitar.dampAll(),
    },
  });

  return { router, playedCells, playCell, strumChord };
}
