import path from 'node:path';
import sharp from 'sharp';
import { expectAccessible, waitForStableRender } from '../browser/support/accessibility.ts';

export const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../build/screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const SHEET_GAP = 16;

async function writeContactSheet(captures, filePath) {
  const layers = [];
  let left = SHEET_GAP;
  for (const { image, width } of captures) {
    layers.push({ input: await sharp(image).resize(width).toBuffer(), left, top: SHEET_GAP });
    left += width + SHEET_GAP;
  }
  const height = VIEWPORTS[0].height + 2 * SHEET_GAP;
  await sharp({ create: { width: left, height, channels: 3, background: '#8491A3' } })
    .composite(layers)
    .toFile(filePath);
}

/**
 * Writes `NAME.THEME-WIDTH.png` for both themes and both viewports, and `NAME.png` with the four
 * side by side. Runs axe in both themes, and leaves the page light at its original size.
 */
export async function captureScreen(page, name) {
  const originalViewport = page.viewportSize();
  const captures = [];

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitForStableRender(page);
      const filePath = path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}-${viewport.width}.png`);
      const image = await page.screenshot({ path: filePath, animations: 'disabled' });
      captures.push({ image, width: viewport.width });
      if (viewport === VIEWPORTS[0]) await expectAccessible(page);
    }
  }

  await writeContactSheet(captures, path.join(OUTPUT_DIRECTORY, `${name}.png`));
  await page.setViewportSize(originalViewport);
  await page.emulateMedia({ colorScheme: 'light' });
  await waitForStableRender(page);
}
