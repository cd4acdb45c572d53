import seedrandom from 'seedrandom';
import { createChirp, findChirpFrame } from '../../../adapters/audio/latency';
import { measurePeak, sliceAudio } from '../../support/analysis';
import { createMixerRig, createPedal, createSine, SAMPLE_RATE } from '../../support/mixerRig';
import { readSampleAudio } from '../../support/readSample';

describe('the input stage', () => {
  let rig;

  beforeEach(() => {
    rig = createMixerRig(createSine(220, 0.1));
  });

  test('a closed input is silent', () => {
    expect(measurePeak(rig.renderAudio(0.1))).toBe(0);
  });

  test('gain scales the monitored signal and the meter', () => {
    rig.sendCommand({ type: 'setInput', gain: 4, monitor: true });
    expect(measurePeak(rig.renderAudio(0.3))).toBeCloseTo(0.4);
    expect(rig.messages.at(-1)).toEqual({ type: 'inputLevel', level: expect.closeTo(0.4) });
  });

  test('an unmonitored input is captured but not heard', () => {
    rig.sendCommand({ type: 'setInput', gain: 1, monitor: false });
    rig.sendCommand({ type: 'startCapture' });
    expect(measurePeak(sliceAudio(rig.renderAudio(0.6), 0.003))).toBe(0);
    const { pcm } = rig.messages.find(({ type }) => type === 'captureChunk');
    expect(measurePeak({ samples: pcm }) / 32767).toBeCloseTo(0.1);
  });

  test('no echo of an unmonitored input is heard after it closes', () => {
    rig.sendCommand({ type: 'setPedals', pedals: [createPedal('delay'), createPedal('reverb')] });
    rig.sendCommand({ type: 'setInput', gain: 1, monitor: false });
    rig.renderAudio(0.5);
    rig.sendCommand({ type: 'closeInput' });
    expect(measurePeak(rig.renderAudio(0.5))).toBeLessThan(1e-9);
  });
});

describe('chirp detection', () => {
  const chirp = createChirp(SAMPLE_RATE);

  function createNoise(seed, amplitude) {
    const random = seedrandom(seed);
    return new Float32Array(0.6 * SAMPLE_RATE).map(() => amplitude * (2 * random() - 1));
  }

  test.each([150, 961, 20000])(
    'a weak, inverted chirp in noise is found at frame %i',
    (delayFrames) => {
      const heard = createNoise('room', 0.01).map(
        (noise, frame) => noise - 0.1 * (chirp[frame - delayFrames] ?? 0)
      );
      expect(findChirpFrame(heard, chirp)).toBe(delayFrames);
    }
  );

  test.each([
    ['silence', createNoise('silence', 0)],
    ['quiet noise', createNoise('quiet', 0.001)],
    ['loud noise', createNoise('loud', 1)],
    ['a tone', createNoise('tone', 0).map((_, frame) => createSine(2000)(frame))],
    ['a guitar note', readSampleAudio('overdrive', 76).samples.subarray(0, 0.6 * SAMPLE_RATE)],
  ])('%s is not mistaken for the chirp', (_, heard) => {
    expect(findChirpFrame(heard, chirp)).toBeNull();
  });
});
