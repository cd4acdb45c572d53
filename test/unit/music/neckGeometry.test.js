import fc from 'fast-check';
import * as geometry from '../../../src/music/neckGeometry';

const createDouble = (min, max) => fc.double({ min, max, noNaN: true });
const arbitraryFret = fc.integer({ min: 0, max: 19 });
const arbitraryView = fc
  .record({
    width: fc.integer({ min: 240, max: 2000 }),
    height: fc.integer({ min: 180, max: 600 }),
    zoom: createDouble(1, 3),
    scroll: createDouble(0, 1),
    leftHanded: fc.boolean(),
  })
  .map(geometry.clampScroll);
const VIEW = { width: 800, height: 240, zoom: 1, scroll: 0, leftHanded: false };

test('touching the middle of a drawn cell gives that cell', () => {
  const property = fc.property(
    arbitraryView,
    fc.integer({ min: 1, max: 6 }),
    arbitraryFret,
    (view, string, fret) => {
      expect(geometry.getFretAtX(view, geometry.getFretCenterX(view, fret))).toBe(fret);
      expect(geometry.getStringAtY(view.height, geometry.getStringY(view.height, string))).toBe(
        string
      );
    }
  );
  fc.assert(property, { numRuns: 1000 });
});

test('zoom 1 ends exactly at wire 19', () => {
  expect(geometry.getWireX(VIEW, 19)).toBe(800);
});

test('fret 19 is three quarters as wide as fret 1', () => {
  expect(geometry.getFretWidth(VIEW, 19) / geometry.getFretWidth(VIEW, 1)).toBeCloseTo(0.75);
});

test('the left-handed view mirrors x', () => {
  expect(geometry.getWireX({ ...VIEW, leftHanded: true }, 0)).toBeCloseTo(
    800 - geometry.getWireX(VIEW, 0)
  );
});

test('scrolling stops at fret 19', () => {
  expect(
    geometry.getWireX(geometry.clampScroll({ ...VIEW, zoom: 2.5, scroll: 9 }), 19)
  ).toBeCloseTo(800);
});

test('zooming from the nut keeps the nut in view', () => {
  expect(geometry.zoomView(VIEW, 2)).toMatchObject({ zoom: 2, scroll: 0 });
});

test('a revealed fret range is wholly visible', () => {
  const property = fc.property(arbitraryView, arbitraryFret, arbitraryFret, (view, a, b) => {
    const range = { minFret: Math.min(a, b), maxFret: Math.max(a, b) };
    const visible = geometry.getVisibleFrets(geometry.revealFrets(view, range));
    return visible.minFret <= range.minFret && visible.maxFret >= range.maxFret;
  });
  fc.assert(property);
});
