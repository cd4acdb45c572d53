export const ROCK_LESSONS = [
  {
    id: 'power-chords',
    level: 1,
    instrumentId: 'overdrive',
    key: ['A', 'natural-minor'],
    bpm: 100,
    stepsPerBeat: 1,
    tab: `
      A5 | 5:0+4:2 5:0+4:2 .       5:0+4:2
      C5 | 5:3+4:5 -       5:3+4:5 .
      D5 | 5:5+4:7 5:5+4:7 .       5:5+4:7
      G5 | 6:3+5:5 -       6:3+5:5 .
      A5 | 5:0+4:2 5:0+4:2 .       5:0+4:2
      F5 | 6:1+5:3 -       6:1+5:3 .
      G5 | 6:3+5:5 6:3+5:5 6:3+5:5 .
      A5 | 6:5+5:7 -       -       -`,
  },
  {
    id: 'pentatonic-lead',
    level: 2,
    instrumentId: 'overdrive',
    key: ['A', 'minor-pentatonic'],
    bpm: 104,
    stepsPerBeat: 2,
    tab: `
      4:7 -   3:5 3:7 -   3:5 4:7 -
      4:5 4:7 -   5:7 -   -   .   .
      4:7 -   3:5 3:7 2:5 -   2:8 2:5
      3:7 -   -   -   .   .   2:5 2:8
      1:5 -   1:8 1:5 2:8 -   2:5 -
      2:8 2:5 3:7 2:5 3:7 3:5 4:7 -
      3:5 4:7 4:5 5:7 4:5 -   3:5 -
      4:7 -   -   -   -   -   -   -`,
  },
];
