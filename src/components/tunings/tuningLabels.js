import { formatNoteName } from '../../music/noteNames';
import { spellTuning } from '../../music/spelling';
import { formatSymbolList } from '../../utils/format';

export const getTuningName = (tuning, t) =>
  tuning.custom ? tuning.name : t(`tunings.${tuning.id}`);

/** From string 6 to string 1: 'D A D G B E' */
export const formatOpenNotes = (openNotes, noteNameStyle) =>
  formatSymbolList(spellTuning(openNotes).map((name) => formatNoteName(name, noteNameStyle)));
