import { LESSON_STYLES, LESSONS } from '../../src/constants/lessons';
import en from '../../src/locales/en.json';
import es from '../../src/locales/es.json';
import { parseChordSymbol } from '../../src/music/chords/chordSymbol';
import { createScorer } from '../../src/music/lessons/createScorer';
import { parseTab } from '../../src/music/lessons/parseTab';
import { getFretRange } from '../../src/music/notes';
import { getScale, ROOTS, STANDARD_NOTES } from '../support/music';

test('each of the seven styles has two lessons, and only the second outside basics is VIP', () => {
  const locks = LESSON_STYLES.map((style) =>
    LESSONS.filter((lesson) => lesson.style === style).map((lesson) => lesson.vipOnly)
  );
  expect(LESSON_STYLES[0]).toBe('basics');
  expect(locks).toEqual([[false, false], ...Array(6).fill([false, true])]);
});

describe.each(LESSONS)('$id', (lesson) => {
  const { notes, durationMs } = lesson;
  const barMs = (lesson.beatsPerBar * 60_000) / lesson.bpm;
  const attackTimes = [...new Set(notes.map((note) => note.tMs))];

  test('each MIDI number fits its string and fret', () => {
    expect(
      notes.filter(({ string, fret, midi }) => STANDARD_NOTES[6 - string] + fret !== midi)
    ).toEqual([]);
  });

  test("each note lies in its bar's chord, or else in the key", () => {
    const foreignNotes = notes.filter(({ tMs, midi }) => {
      const symbol = lesson.chords[Math.floor((tMs + 1) / barMs)];
      if (!symbol)
        return !getScale(lesson.key[1]).intervals.includes((midi - ROOTS[lesson.key[0]]) % 12);
      const { root, chordType } = parseChordSymbol(symbol);
      return !chordType.intervals.includes((midi - root) % 12);
    });
    expect(foreignNotes).toEqual([]);
  });

  test('whole bars add up to 15-40 seconds', () => {
    expect((notes.at(-1).tMs + notes.at(-1).durMs) / barMs).toBeCloseTo(lesson.chords.length);
    expect(durationMs).toBeGreaterThanOrEqual(15_000);
    expect(durationMs).toBeLessThanOrEqual(40_000);
  });

  test('no string plays two notes at once', () => {
    const isOverlapped = (note) =>
      notes.some(
        (other) =>
          other !== note &&
          other.string === note.string &&
          other.tMs >= note.tMs &&
          other.tMs < note.tMs + note.durMs
      );
    expect(notes.filter(isOverlapped)).toEqual([]);
  });

  test('it is playable on glass: two touches, four attacks a second, one view', () => {
    const { minFret, maxFret } = getFretRange(notes);
    expect(
      Math.max(...attackTimes.map((tMs) => notes.filter((note) => note.tMs === tMs).length))
    ).toBeLessThanOrEqual(2);
    expect(
      Math.min(...attackTimes.slice(1).map((tMs, index) => tMs - attackTimes[index]))
    ).toBeGreaterThanOrEqual(250);
    expect(maxFret - minFret).toBeLessThanOrEqual(10);
  });

  test('it has two or three sentences in both languages', () => {
    for (const { lessonTexts } of [en, es])
      expect(lessonTexts[lesson.id].description).toMatch(/^([^.]+\.){2,3}$/);
  });
});

describe('parseTab', () => {
  const parseBar = (tab) => parseTab({ tab, bpm: 60, stepsPerBeat: 1 });

  test('holds lengthen a note and rests end it', () => {
    expect(parseBar('6:5 - . 1:0+2:1').notes).toMatchObject([
      { tMs: 0, midi: 45, durMs: 2000 },
      { tMs: 3000, midi: 64, durMs: 1000 },
      { tMs: 3000, midi: 60, durMs: 1000 },
    ]);
  });

  test('a bar that does not add up throws', () => {
    expect(() => parseBar('6:5 - .')).toThrow('has 3 steps, expected 4');
  });
});

describe('scoring', () => {
  const EXPECTED_NOTES = [
    { tMs: 0, midi: 40 },
    { tMs: 250, midi: 40 },
    { tMs: 1000, midi: 45 },
  ];

  function scoreNotes(playedNotes) {
    const scorer = createScorer(EXPECTED_NOTES);
    playedNotes.forEach(([tMs, midi]) => scorer.addPlayedNote({ tMs, midi }));
    return scorer;
  }

  test('notes that are all 200 ms late score 100', () => {
    expect(
      scoreNotes([
        [200, 40],
        [450, 40],
        [1200, 45],
      ]).getSummary().score
    ).toBe(100);
  });

  test('a note 201 ms off is an extra note', () => {
    expect(scoreNotes([[1201, 45]]).getSummary()).toMatchObject({ hitCount: 0, extraCount: 1 });
  });

  test('an expected note is hit only once', () => {
    expect(
      scoreNotes([
        [990, 45],
        [1010, 45],
      ]).getSummary().score
    ).toBe(25);
  });

  test('a note is missed once its window has passed', () => {
    expect(scoreNotes([[0, 40]]).listResults(500)).toEqual(['hit', 'missed', 'pending']);
  });
});
