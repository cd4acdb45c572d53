export const ARPEGGIO_LESSONS = [
  {
    id: 'rolling-chords',
    level: 1,
    instrumentId: 'classical',
    key: ['C', 'major'],
    bpm: 63,
    stepsPerBeat: 2,
    letRing: true,
    tab: `
      C  | 5:3 4:2 3:0 2:1 1:0 2:1 3:0 4:2
      Am | 5:0 4:2 3:2 2:1 1:0 2:1 3:2 4:2
      Dm | 4:0 3:2 2:3 3:2 1:1 2:3 3:2 2:3
      G7 | 6:3 4:0 3:0 2:0 1:1 2:0 3:0 4:0
      C  | 5:3 4:2 3:0 2:1 1:0 -   -   -`,
  },
  {
    id: 'six-eight-ballad',
    level: 3,
    instrumentId: 'acoustic',
    key: ['E', 'natural-minor'],
    bpm: 63,
    stepsPerBeat: 3,
    beatsPerBar: 2,
    letRing: true,
    tab: `
      Em | 6:0+1:7  3:9 2:8 1:7 2:8 3:9
      C  | 4:10+1:8 3:9 2:8 1:8 2:8 3:9
      G  | 4:5+1:7  3:7 2:8 1:7 2:8 3:7
      D  | 4:0+1:5  3:7 2:7 1:5 2:7 3:7
      Am | 5:0+1:5  3:5 2:5 1:8 2:5 3:5
      Em | 6:0+1:3  3:4 2:5 1:3 2:5 3:4
      B7 | 5:2+1:2  4:1 3:2 2:0 3:2 4:1
      Em | 6:0+1:0  4:2 3:0 2:0 -   -`,
  },
];
