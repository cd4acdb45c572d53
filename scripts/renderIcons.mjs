// Renders the app icons from one drawing: an amber pick with strings, frets and a root marker.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium.cjs';

const BACKGROUND = '#0a0e17';
const PICK_PATH =
  'M0-330C170-330 310-280 310-150 310 20 110 350 0 350S-310 20-310-150C-310-280-170-330 0-330z';
const STRING_WIDTHS = [19, 17, 15, 12, 10, 8];

const ICONS = [
  { name: 'icon', size: 1024, scale: 1.08, hasBackground: true },
  // Android masks an adaptive icon to the middle two thirds.
  { name: 'adaptive-icon', size: 1024, scale: 0.72 },
  { name: 'splash', size: 1024, scale: 0.9 },
  { name: 'favicon', size: 96, scale: 1.45 },
];

function createSvg({ size, scale, hasBackground }) {
  const strings = STRING_WIDTHS.map(
    (width, index) => `<path d="M${-200 + index * 80} -400V400" stroke-width="${width}"/>`
  );
  return `
    <svg width="${size}" height="${size}" viewBox="-512 -512 1024 1024" style="display: block">
      <linearGradient id="amber" x2="0.4" y2="1">
        <stop stop-color="#fde68a"/><stop offset="0.4" stop-color="#fbbf24"/>
        <stop offset="1" stop-color="#c2610c"/>
      </linearGradient>
      <clipPath id="pick"><path d="${PICK_PATH}"/></clipPath>
      ${hasBackground ? `<rect x="-512" y="-512" width="1024" height="1024" fill="${BACKGROUND}"/>` : ''}
      <g transform="scale(${scale})">
        <path d="${PICK_PATH}" fill="url(#amber)"/>
        <g clip-path="url(#pick)">
          <path d="M-400-190H400M-400 70H400" stroke="#fff7dc" stroke-width="22"/>
          <g stroke="#2e160d">${strings.join('')}</g>
        </g>
        <circle cx="40" cy="-60" r="62" fill="#2e160d"/>
        <circle cx="40" cy="-60" r="40" fill="#fff7dc"/>
      </g>
    </svg>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(`<body style="margin: 0">${createSvg(icon)}</body>`);
  const path = fileURLToPath(new URL(`../assets/${icon.name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: !icon.hasBackground });
}
await browser.close();
