// Draws the app's icons into assets/ and public/: a crescent moon inside a progress ring.
import { chromium } from '@playwright/test';

import { launchOptions } from './chromium.mjs';

const CREAM = '#F4ECE3';

const ground = (corner) => `
  <linearGradient id="brown" x2="1" y2="1"><stop stop-color="#7A4827"/><stop offset="1" stop-color="#432617"/></linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#brown)"/>`;

const mark = (scale, ring = '#DDA877', moon = CREAM) => `
  <g transform="translate(50 50) scale(${scale})" fill="none" stroke-width="7" stroke-linecap="round">
    <circle r="31" stroke="${moon}" opacity="0.22"/>
    <path d="M0 -31A31 31 0 1 1 -29.5 -9.6" stroke="${ring}"/>
    <path d="M-2 -16A16 16 0 1 0 16 2.5A13 13 0 0 1 -2 -16Z" fill="${moon}" stroke="${moon}" stroke-width="1.5" stroke-linejoin="round"/>
  </g>`;

const ICONS = {
  'assets/icon': [1024, ground(0) + mark(1)],
  'assets/adaptive-icon': [1024, mark(0.7)],
  'assets/splash-icon': [
    512,
    `<g transform="translate(17 17) scale(0.66)">${ground(50) + mark(1)}</g>`,
  ],
  'assets/notification-icon': [96, mark(1.3, '#FFF', '#FFF')],
  'assets/favicon': [64, ground(22) + mark(1.1)],
  'public/icon-192': [192, ground(22) + mark(1)],
  'public/icon-512': [512, ground(22) + mark(1)],
  'public/icon-maskable': [512, ground(0) + mark(0.9)],
};

const browser = await chromium.launch(launchOptions());
for (const [name, [size, drawing]] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
  );
  await page.screenshot({ path: `${name}.png`, omitBackground: name !== 'assets/icon' });
}
await browser.close();
