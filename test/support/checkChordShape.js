// An independent statement of what makes a shape right and playable. It imports nothing from src/.

/** Chord type id => [defining intervals, intervals that may be left out] */
export const CHORD_TONES = {
  major: [[0, 4, 7], []],
  minor: [[0, 3, 7], []],
  5: [[0, 7], []],
  7: [[0, 4, 10], [7]],
  maj7: [[0, 4, 11], [7]],
  m7: [[0, 3, 10], [7]],
  sus2: [[0, 2, 7], []],
  sus4: [[0, 5, 7], []],
  dim: [[0, 3, 6], []],
  aug: [[0, 4, 8], []],
  6: [[0, 4, 9], [7]],
  add9: [[0, 4, 2], [7]],
  m6: [[0, 3, 9], [7]],
  dim7: [[0, 3, 6, 9], []],
  m7b5: [[0, 3, 6, 10], []],
  mmaj7: [[0, 3, 11], [7]],
  '7sus4': [[0, 5, 10], [7]],
  9: [[0, 4, 10, 2], [7]],
  maj9: [[0, 4, 11, 2], [7]],
  m9: [[0, 3, 10, 2], [7]],
  69: [[0, 4, 9, 2], [7]],
  '7b9': [[0, 4, 10, 1], [7]],
  '7sharp9': [[0, 4, 10, 3], [7]],
  '7sharp5': [[0, 4, 8, 10], []],
  m11: [
    [0, 3, 10, 5],
    [7, 2],
  ],
  13: [
    [0, 4, 10, 9],
    [7, 2],
  ],
};

export function listNoteErrors(frets, { openNotes, root, chordTypeId }) {
  const [defining, optional] = CHORD_TONES[chordTypeId];
  const intervals = frets.flatMap((fret, index) =>
    fret === -1 ? [] : [(openNotes[index] + fret - root + 24) % 12]
  );
  return [
    ...defining
      .filter((interval) => !intervals.includes(interval))
      .map((interval) => `missing ${interval}`),
    ...intervals
      .filter((interval) => ![...defining, ...optional].includes(interval))
      .map((interval) => `foreign ${interval}`),
  ];
}

export function listFingeringErrors({ frets, fingers }) {
  const errors = [];
  frets.forEach((fret, index) => {
    const finger = fingers[index];
    if (fret < -1 || fret > 19) errors.push('off the neck');
    if (fret > 0 !== [1, 2, 3, 4].includes(finger)) errors.push('finger and fret disagree');
    if (fret <= 0) return;
    frets.forEach((otherFret, otherIndex) => {
      const otherFinger = fingers[otherIndex];
      const isUnderBarre = otherIndex > fingers.indexOf(finger) && otherIndex < index;
      if (otherFret - fret > 3) errors.push('wider than four frets');
      if (otherFinger === finger && otherFret !== fret) errors.push('one finger on two frets');
      if (otherFinger > finger && otherFret < fret) errors.push('crossed fingers');
      if (isUnderBarre && otherFret < fret) errors.push('barre over a lower string');
    });
  });
  return errors;
}
