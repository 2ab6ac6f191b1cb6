// Renders every icon and the splash image from assets/logo.svg.
import { readFile } from 'node:fs/promises';
import { launchBrowser } from './browser.mjs';

const logo = await readFile('assets/logo.svg', 'utf8');
const [tile, slip, checkMark, pallet] = logo.match(/<(?:rect|path) [^>]*\/>/g);
const glyph = slip + checkMark + pallet;

const recolorShape = (shape, color) => shape.replace(/#[0-9a-f]+/, color);
// Android uses only the alpha channel of a monochrome icon, so the check mark is cut out.
const monochromeGlyph = `<mask id="glyph">${slip}${recolorShape(checkMark, '#000')}${recolorShape(pallet, '#fff')}</mask>
  <rect width="64" height="64" mask="url(#glyph)"/>`;

// The wider view box keeps the glyph within the 66/108 safe zone of an adaptive icon.
const ADAPTIVE_VIEW_BOX = '-23 -22 110 110';
const IMAGES = {
  'logo.png': { size: 256, content: tile + glyph },
  'splash-icon.png': { size: 1024, content: tile + glyph },
  'icon.png': { size: 1024, content: tile.replace(/ rx="\d+"/, '') + glyph, isOpaque: true },
  'adaptive-icon.png': { size: 1024, content: glyph, viewBox: ADAPTIVE_VIEW_BOX },
  'monochrome-icon.png': { size: 1024, content: monochromeGlyph, viewBox: ADAPTIVE_VIEW_BOX },
};

const browser = await launchBrowser();
for (const [fileName, image] of Object.entries(IMAGES)) {
  const { size, content, viewBox = '0 0 64 64', isOpaque = false } = image;
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="${viewBox}">${content}</svg>`,
  );
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: !isOpaque });
}
await browser.close();
