import { interval } from '@tonaljs/pitch-interval';
import { accToAlt } from '@tonaljs/pitch-note';

const DEGREE_PATTERN = /^(b{0,2}|#)(\d+)$/;

/** parseDegree('b3') => { label: '♭3', intervalName: '3m', semitones: 3 } */
function parseDegree(text) {
  const match = DEGREE_PATTERN.exec(text);
  if (!match) throw new Error(`Invalid degree "${text}"`);
  const stepCount = Number(match[2]) - 1;
  const { name, chroma } = interval({
    step: stepCount % 7,
    oct: Math.floor(stepCount / 7),
    alt: accToAlt(match[1]),
    dir: 1,
  });
  const label = text.replaceAll('b', '♭').replace('#', '♯');
  return { label, intervalName: name, semitones: chroma };
}

/** parseFormula('1 b3 5') => { degrees: [...], intervals: [0, 3, 7] } */
export function parseFormula(formula) {
  const degrees = formula.split(' ').map(parseDegree);
  return { degrees, intervals: degrees.map((degree) => degree.semitones) };
}
