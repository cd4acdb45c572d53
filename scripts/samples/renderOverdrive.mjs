import { renderString } from './renderString.mjs';
import { filterSignal } from './signal.mjs';

const OVERSAMPLING = 4;
const DRIVE = 300;
const BIAS = 0.3;
const PICK_SCRAPE_LEVEL = 3.2;
const PICK_SCRAPE_SECONDS = 0.03;

/** The electric guitar through a clipping stage and a speaker cabinet's response. */
export function renderOverdrive(options) {
  const sampleRate = options.sampleRate * OVERSAMPLING;
  const applyFilter = (signal, type, hz, q) => filterSignal(signal, sampleRate, { type, hz, q });

  const clean = renderString({ ...options, guitar: 'electric', sampleRate });
  const clipped = applyFilter(clean, 'highPass', 500).map(
    (value) => Math.tanh(DRIVE * value + BIAS) - Math.tanh(BIAS)
  );
  // Clipping masks the pick, which a real amplifier brings out.
  const picked = clipped.map((value, frame) => {
    const envelope = Math.exp(-frame / (PICK_SCRAPE_SECONDS * sampleRate));
    return value + PICK_SCRAPE_LEVEL * envelope * options.random(-1, 1);
  });
  const presence = applyFilter(picked, 'bandPass', 2800, 1.3);
  const boosted = picked.map((value, frame) => value + 2.2 * presence[frame]);
  const rolledOff = applyFilter(applyFilter(boosted, 'lowPass', 5000), 'lowPass', 5000);
  return applyFilter(rolledOff, 'highPass', 50).filter((_, frame) => frame % OVERSAMPLING === 0);
}
