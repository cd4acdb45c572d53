export const MAX_PEDALS = 8;
export const MAX_PRESET_NAME_LENGTH = 40;

const defineAmount = (defaultValue) => ({ min: 0, max: 1, defaultValue, unit: 'percent' });
const defineRate = (min, defaultValue) => ({
  min,
  max: 5,
  defaultValue,
  unit: 'hertz',
  isLogarithmic: true,
});

/** The knobs of each pedal kind. */
export const PEDAL_PARAMS = {
  overdrive: { drive: defineAmount(0.55), tone: defineAmount(0.6), level: defineAmount(0.5) },
  delay: {
    time: { min: 20, max: 1500, defaultValue: 380, unit: 'milliseconds', isLogarithmic: true },
    feedback: { ...defineAmount(0.35), max: 0.9 },
    mix: defineAmount(0.28),
  },
  chorus: { rate: defineRate(0.1, 0.8), depth: defineAmount(0.5), mix: defineAmount(0.45) },
  reverb: { size: defineAmount(0.6), damping: defineAmount(0.5), mix: defineAmount(0.25) },
  flanger: {
    rate: defineRate(0.05, 0.25),
    depth: defineAmount(0.8),
    feedback: { ...defineAmount(0.5), min: -0.9, max: 0.9 },
  },
};

export const PEDAL_KINDS = Object.keys(PEDAL_PARAMS);

export const getDefaultParams = (kind) =>
  Object.fromEntries(
    Object.entries(PEDAL_PARAMS[kind]).map(([name, param]) => [name, param.defaultValue])
  );
