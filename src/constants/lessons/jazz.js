export const JAZZ_LESSONS = [
  {
    id: 'two-five-one',
    level: 2,
    instrumentId: 'electric',
    key: ['C', 'major'],
    bpm: 96,
    stepsPerBeat: 2,
    tab: `
      Dm7   | 5:5 5:8 4:7 3:5 3:7 -   3:5 -
      G7    | 3:4 4:5 3:4 3:7 2:6 -   3:7 2:6
      Cmaj7 | 2:5 -   3:5 3:4 4:5 -   3:4 -
      Cmaj7 | 3:5 -   -   -   .   .   .   .
      Dm7   | 1:8 1:5 2:6 3:7 2:6 -   1:5 -
      G7    | 1:7 2:8 2:6 3:7 3:4 -   2:6 -
      Cmaj7 | 2:5 2:8 1:7 -   2:8 2:5 3:4 -
      Cmaj7 | 3:5 -   -   -   -   -   -   -`,
  },
  {
    id: 'guide-tones',
    level: 3,
    instrumentId: 'electric',
    key: ['C', 'major'],
    bpm: 108,
    stepsPerBeat: 2,
    tab: `
      Cmaj7 | 5:3 - -       4:2+3:4 - -       6:3 -
      A7    | 6:5 - -       4:5+3:6 - -       5:4 -
      Dm7   | 5:5 - -       4:3+3:5 - -       6:5 -
      G7    | 6:3 - -       4:3+3:4 - -       5:5 -
      Em7   | 5:7 - 4:5+3:7 .       . 4:5+3:7 -   -
      A7    | 6:5 - 4:5+3:6 .       . 4:5+3:6 -   -
      Dm7   | 5:5 - 4:3+3:5 .       . 4:3+3:5 -   -
      G7    | 6:3 - 4:3+3:4 .       . 4:3+3:4 -   -
      Cmaj7 | 5:3 - 4:2+3:4 -       - -       -   -`,
  },
];
