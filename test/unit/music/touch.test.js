import * as geometry from '../../../src/music/neckGeometry';
import { getMidi } from '../../../src/music/notes';
import { TAP_TIMEOUT_MS } from '../../../src/music/touch/createStrumTracker';
import { createTouchRouter } from '../../../src/music/touch/createTouchRouter';
import { STANDARD_SETUP } from '../../support/music';

const INITIAL_VIEW = { width: 800, height: 240, zoom: 1.5, scroll: 0, leftHanded: false };
const STRUM_ZONE_X = 850;

let view;
let router;
let log;
let velocities;
let heldCells;
let timeMs;
let isViewLocked;

const getPoint = (string, fret) => ({
  x: geometry.getFretCenterX(INITIAL_VIEW, fret),
  y: geometry.getStringY(INITIAL_VIEW.height, string),
});
const getStrumPoint = (string) => ({ ...getPoint(string, 0), x: STRUM_ZONE_X });
const pressFinger = (id, point) => router.startTouch({ id, ...point, timeMs });

function moveFinger(id, point, elapsedMs = 16) {
  timeMs += elapsedMs;
  router.moveTouch({ id, ...point, timeMs });
}

beforeEach(() => {
  jest.useFakeTimers();
  view = INITIAL_VIEW;
  log = [];
  velocities = [];
  timeMs = 0;
  isViewLocked = false;
  router = createTouchRouter({
    getView: () => view,
    isViewLocked: () => isViewLocked,
    numberRowHeight: 17,
    listener: {
      onNote(note) {
        log.push(`${note.legato ? 'legato' : 'pluck'} ${getMidi(STANDARD_SETUP, note)}`);
        velocities.push(note.velocity);
      },
      onStringRelease: (string) => log.push(`release ${string}`),
      onStringDamp: (string) => log.push(`damp ${string}`),
      onChordTap: () => log.push('chord'),
      onChordString: (string) => log.push(`chord string ${string}`),
      onCancel: () => log.push('cancel'),
      onHeldCellsChange: (cells) => (heldCells = cells),
      onViewChange: (nextView) => (view = nextView),
    },
  });
});

describe('one string', () => {
  test('a note sounds on touch-down', () => {
    pressFinger(1, getPoint(6, 5));
    expect(log).toEqual(['pluck 45']);
  });

  test('a touch above a held fret hammers on, and lifting it pulls off', () => {
    pressFinger(1, getPoint(3, 5));
    pressFinger(2, getPoint(3, 7));
    router.endTouch(2);
    router.endTouch(1);
    expect(log).toEqual(['pluck 60', 'legato 62', 'legato 60', 'release 3']);
  });

  test('a touch below a held fret is plucked, and outlasts the older finger', () => {
    pressFinger(1, getPoint(3, 7));
    pressFinger(2, getPoint(3, 5));
    router.endTouch(1);
    expect(log).toEqual(['pluck 62', 'pluck 60']);
  });

  test('a slide plays every fret, also those between two events', () => {
    pressFinger(1, getPoint(1, 5));
    moveFinger(1, getPoint(1, 2));
    expect(log).toEqual(['pluck 69', 'legato 68', 'legato 67', 'legato 66']);
  });

  test('a finger that drifts just over a wire or a row boundary keeps its note', () => {
    pressFinger(1, getPoint(3, 5));
    moveFinger(1, { ...getPoint(3, 5), x: geometry.getWireX(view, 5) + 3 });
    moveFinger(1, { ...getPoint(3, 5), y: 123 });
    expect(log).toEqual(['pluck 60']);
  });

  test('a drag off the neck plays nothing more and releases on lift', () => {
    pressFinger(1, getPoint(1, 5));
    moveFinger(1, { x: 790, y: -20 });
    router.endTouch(1);
    expect(log).toEqual(['pluck 69', 'release 1']);
  });
});

describe('strumming on the neck', () => {
  test('skipped strings sound in order', () => {
    pressFinger(1, getPoint(6, 0));
    moveFinger(1, getPoint(1, 0));
    expect(log).toEqual([40, 45, 50, 55, 59, 64].map((midi) => `pluck ${midi}`));
  });

  test('a string that another finger holds sounds that fret and stays held', () => {
    pressFinger(1, getPoint(5, 2));
    pressFinger(2, getPoint(6, 0));
    moveFinger(2, getPoint(4, 0));
    router.endTouch(2);
    expect(log.slice(1)).toEqual(['pluck 40', 'pluck 47', 'pluck 50', 'release 6', 'release 4']);
  });

  test('a faster swipe is louder', () => {
    pressFinger(1, getPoint(6, 0));
    moveFinger(1, getPoint(5, 0), 200);
    moveFinger(1, getPoint(4, 0), 20);
    expect(velocities[2]).toBeGreaterThan(velocities[1] + 30);
  });

  test('a cancel leaves nothing held', () => {
    [1, 2, 3].forEach((string) => pressFinger(string, getPoint(string, 5)));
    router.cancelTouches();
    moveFinger(1, getPoint(1, 9));
    expect(heldCells).toEqual([]);
    expect(log.at(-1)).toBe('cancel');
  });
});

describe('zoom', () => {
  function spreadFingers() {
    pressFinger(1, { x: 350, y: 60 });
    pressFinger(2, { x: 450, y: 60 });
    for (const distance of [10, 30, 50]) {
      moveFinger(1, { x: 350 - distance, y: 60 });
      moveFinger(2, { x: 450 + distance, y: 60 }, 0);
    }
  }

  test('a pinch zooms about its midpoint', () => {
    spreadFingers();
    expect(view.zoom).toBeCloseTo(3);
    expect(geometry.getOffsetAtX(view, 400)).toBeCloseTo(geometry.getOffsetAtX(INITIAL_VIEW, 400));
  });

  test('a pinch stops its notes', () => {
    spreadFingers();
    expect(log.at(-1)).toBe('damp 2');
    expect(heldCells).toEqual([]);
  });

  test('a locked view does not zoom', () => {
    isViewLocked = true;
    spreadFingers();
    expect(view).toBe(INITIAL_VIEW);
  });

  test('one finger holding while another slides is not a pinch', () => {
    pressFinger(1, getPoint(6, 3));
    pressFinger(2, getPoint(2, 5));
    moveFinger(2, getPoint(2, 7));
    expect(log).toEqual(['pluck 43', 'pluck 64', 'legato 65', 'legato 66']);
    expect(view).toBe(INITIAL_VIEW);
  });

  test('two fingers sliding the same way play', () => {
    pressFinger(1, getPoint(6, 3));
    pressFinger(2, getPoint(5, 5));
    moveFinger(1, getPoint(6, 4));
    moveFinger(2, getPoint(5, 6), 0);
    expect(log.slice(2)).toEqual(['legato 44', 'legato 51']);
  });

  test('opposite slides at different times play', () => {
    pressFinger(1, getPoint(6, 3));
    pressFinger(2, getPoint(2, 5));
    moveFinger(1, getPoint(6, 2));
    moveFinger(2, getPoint(2, 6), 600);
    expect(log.slice(2)).toEqual(['legato 42', 'legato 65']);
  });
});

describe('scroll', () => {
  test('the neck follows a drag on the fret numbers in silence', () => {
    pressFinger(1, { x: 400, y: 248 });
    moveFinger(1, { x: 300, y: 200 });
    expect(geometry.getWireX(view, 5)).toBeCloseTo(geometry.getWireX(INITIAL_VIEW, 5) - 100);
    expect(log).toEqual([]);
  });

  test('a touch on the far end of the strip shows fret 19', () => {
    pressFinger(1, { x: 790, y: 270 });
    expect(geometry.getVisibleFrets(view).maxFret).toBe(19);
  });
});

describe('the strum zone', () => {
  test('a tap strums once', () => {
    pressFinger(1, getStrumPoint(3));
    router.endTouch(1);
    jest.runAllTimers();
    expect(log).toEqual(['chord']);
  });

  test('a tap that drifts a little still strums', () => {
    pressFinger(1, getStrumPoint(3));
    moveFinger(1, { x: STRUM_ZONE_X, y: getStrumPoint(3).y + 6 });
    router.endTouch(1);
    expect(log).toEqual(['chord']);
  });

  test('a resting finger strums without waiting for the lift', () => {
    pressFinger(1, getStrumPoint(3));
    jest.advanceTimersByTime(TAP_TIMEOUT_MS);
    expect(log).toEqual(['chord']);
  });

  test('the chord title strums on touch-down', () => {
    pressFinger(1, { x: STRUM_ZONE_X, y: 260 });
    expect(log).toEqual(['chord']);
  });

  test('a swipe plays only the strings that it crosses, in both directions', () => {
    pressFinger(1, getStrumPoint(1));
    moveFinger(1, getStrumPoint(3));
    moveFinger(1, getStrumPoint(2));
    router.endTouch(1);
    jest.runAllTimers();
    expect(log).toEqual([1, 2, 3, 2].map((string) => `chord string ${string}`));
  });
});
