import { parseTab } from '../../music/lessons/parseTab';
import { ARPEGGIO_LESSONS } from './arpeggio';
import { BASICS_LESSONS } from './basics';
import { BLUES_LESSONS } from './blues';
import { FLAMENCO_LESSONS } from './flamenco';
import { JAZZ_LESSONS } from './jazz';
import { METAL_LESSONS } from './metal';
import { ROCK_LESSONS } from './rock';

/**
 * `key` is [root, scale id]. A bar with a chord stays within that chord, and any other within the
 * key. Titles and descriptions are in the locale files.
 */
const LESSONS_BY_STYLE = {
  basics: BASICS_LESSONS,
  arpeggio: ARPEGGIO_LESSONS,
  rock: ROCK_LESSONS,
  blues: BLUES_LESSONS,
  flamenco: FLAMENCO_LESSONS,
  metal: METAL_LESSONS,
  jazz: JAZZ_LESSONS,
};

export const LESSON_STYLES = Object.keys(LESSONS_BY_STYLE);

export const LESSONS = LESSON_STYLES.flatMap((style) =>
  LESSONS_BY_STYLE[style].map((lesson, index) => ({
    ...lesson,
    ...parseTab(lesson),
    style,
    vipOnly: style !== 'basics' && index > 0,
  }))
);
