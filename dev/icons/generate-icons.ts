/** Renders the PNG files in apps/mobile/assets. Run `node dev/icons/generate-icons.ts`. */
import { join } from 'node:path';
import { launchChromium } from '../harness/launch-chromium.ts';
import { CANVAS_SIZE, drawBackground, drawMark } from './icon-artwork.ts';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../apps/mobile/assets');

const ICON_SCALE = 0.92;
/** Android masks an adaptive icon, and its splash image, to a circle of about 0.6 of the canvas. */
const MASKED_SCALE = 0.6;

const GREEN_BACKGROUND = drawBackground('#1B6B4E', '#0D3F2D');
const ON_GREEN = { notes: '#FAF6EE', beam: '#E8BC66' };
const ON_LIGHT = { notes: '#14573F', beam: '#C8963A' };
const ON_DARK = { notes: '#7BD3A6', beam: '#E8BC66' };
const MONOCHROME = { notes: '#FFFFFF', beam: '#FFFFFF' };

const ARTWORK_BY_FILE_NAME = {
  'icon.png': GREEN_BACKGROUND + drawMark(ON_GREEN, ICON_SCALE),
  'icon-dark.png': drawMark(ON_DARK, ICON_SCALE),
  'adaptive-icon.png': drawMark(ON_GREEN, MASKED_SCALE),
  'adaptive-icon-monochrome.png': drawMark(MONOCHROME, MASKED_SCALE),
  'splash.png': drawMark(ON_LIGHT, MASKED_SCALE),
  'splash-dark.png': drawMark(ON_DARK, MASKED_SCALE),
};

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
for (const [fileName, artwork] of Object.entries(ARTWORK_BY_FILE_NAME)) {
  await page.setContent(
    `<svg width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" style="position: fixed; inset: 0">${artwork}</svg>`,
  );
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
}
await browser.close();
