export const FLAMENCO_LESSONS = [
  {
    id: 'andalusian-cadence',
    level: 2,
    instrumentId: 'classical',
    key: ['E', 'phrygian-dominant'],
    bpm: 90,
    stepsPerBeat: 2,
    letRing: true,
    tab: `
      Am | 5:0     - 3:2     2:1 1:0 2:1 3:2 4:2
      G  | 6:3     - 3:0     2:0 2:3 2:0 3:0 4:0
      F  | 6:1     - 4:3     3:2 2:1 3:2 4:3 5:3
      E  | 6:0     - 4:2     3:1 2:0 3:1 4:2 5:2
      Am | 5:0     - 3:2+2:1 -   1:0 -   2:1 3:2
      G  | 6:3     - 3:0+2:0 -   2:3 -   2:0 3:0
      F  | 6:1     - 4:3+3:2 -   2:1 -   3:2 4:3
      E  | 4:2+3:1 - 5:2     -   6:0 -   -   -`,
  },
  {
    id: 'picado-runs',
    level: 3,
    instrumentId: 'classical',
    key: ['E', 'phrygian-dominant'],
    bpm: 112,
    stepsPerBeat: 2,
    beatsPerBar: 3,
    tab: `
      1:0 1:1 1:0 2:3 2:1 2:0
      2:1 2:3 2:1 2:0 3:2 3:1
      3:2 2:0 3:2 3:1 4:3 3:1
      4:2 -   -   -   6:0 -
      4:2 4:3 3:1 3:2 2:0 2:1
      2:3 1:0 1:1 1:4 1:1 1:0
      1:1 -   1:0 2:3 1:1 -
      1:0 -   -   -   6:0 -
      2:3 2:1 2:0 2:1 2:0 3:2
      2:0 3:2 3:1 3:2 3:1 4:3
      4:2 4:0 5:3 5:2 5:0 6:1
      6:0 -   -   -   -   -`,
  },
];
