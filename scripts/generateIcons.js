// @ts-check
const { readFileSync } = require('node:fs');

const { chromium } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./chromium');

const ICON_SIZE = 1024;
/** Android masks the outer third of an adaptive icon, so the mark is drawn smaller. */
const ADAPTIVE_VIEW_BOX = '-24 -24 144 144';
const FULL_VIEW_BOX = '0 0 96 96';

const logoShapes = readFileSync('assets/logo.svg', 'utf8').match(/<(rect|path)[^>]+>/g) ?? [];
const [background = '', verticals = '', diagonalGap = '', diagonal = ''] = logoShapes;

/** @type {(shape: string, color: string) => string} */
const setStroke = (shape, color) => shape.replace(/stroke="[^"]+"/, `stroke="${color}"`);

const mark = verticals + diagonalGap + diagonal;
const monochromeMask = verticals + setStroke(diagonalGap, 'black') + setStroke(diagonal, 'white');

const ICONS = [
  // iOS rounds the corners itself and rejects transparency.
  { name: 'icon', viewBox: FULL_VIEW_BOX, shapes: background.replace(/rx="\d+"/, '') + mark },
  { name: 'splash-icon', viewBox: FULL_VIEW_BOX, shapes: background + mark },
  { name: 'adaptive-icon', viewBox: ADAPTIVE_VIEW_BOX, shapes: mark },
  {
    name: 'monochrome-icon',
    viewBox: ADAPTIVE_VIEW_BOX,
    shapes: `<mask id="mark">${monochromeMask}</mask><rect width="96" height="96" mask="url(#mark)"/>`,
  },
];

/** Renders the PNG icons in assets/ from assets/logo.svg. */
async function generateIcons() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { name, viewBox, shapes } of ICONS) {
    await page.setContent(
      `<svg viewBox="${viewBox}" style="position:fixed;inset:0">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
