export const BASICS_LESSONS = [
  {
    id: 'open-strings',
    level: 1,
    instrumentId: 'acoustic',
    key: ['E', 'minor-pentatonic'],
    bpm: 72,
    stepsPerBeat: 1,
    tab: `
      6:0 6:0 5:0 5:0
      4:0 4:0 3:0 -
      2:0 2:0 1:0 -
      1:0 2:0 3:0 4:0
      5:0 4:0 5:0 -
      6:0 -   -   -`,
  },
  {
    id: 'first-melody',
    level: 1,
    instrumentId: 'acoustic',
    key: ['C', 'major'],
    bpm: 84,
    stepsPerBeat: 1,
    tab: `
      5:3 4:0 4:2 4:3
      3:0 3:2 2:0 2:1
      2:1 3:0 3:2 4:2
      4:3 3:2 3:0 -
      4:2 3:0 2:1 3:0
      3:2 4:3 4:0 4:3
      4:2 5:3 4:0 5:2
      5:3 -   -   -`,
  },
];
