/** 'Reverb → Delay' */
export const formatChain = (pedals, t) =>
  pedals.map((pedal) => t(`pedals.kinds.${pedal.kind}`)).join(' → ') || t('pedals.none');
