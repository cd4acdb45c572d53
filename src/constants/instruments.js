export const INSTRUMENTS = [
  { id: 'classical', type: 'classical', sampleSet: 'classical', vipOnly: false },
  { id: 'acoustic', type: 'acoustic', sampleSet: 'acoustic', vipOnly: false },
  { id: 'electric', type: 'electric', sampleSet: 'electric', vipOnly: false },
  { id: 'overdrive', type: 'overdrive', sampleSet: 'overdrive', vipOnly: true },
];

export const DEFAULT_INSTRUMENT_ID = 'acoustic';
