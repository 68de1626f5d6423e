import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createSamplesIfMissing } from '../../dev/samples/createSamples.ts';
import { SAMPLE_STUDENT, SAMPLE_TEACHER } from '../../dev/samples/people.ts';
import { createSampleSession } from '../../dev/samples/sampleLogins.ts';
import { SAMPLE_TIME_ZONE } from '../../dev/samples/venues.ts';
import { waitForStableRender } from '../browser/support/accessibility.ts';
import { expect, test } from '../browser/support/fixtures.ts';
import { openTab } from '../browser/support/phone.ts';
import { OUTPUT_DIRECTORY } from './captureScreen.ts';

// In device pixels, at a scale of 2.
const FRAME = 'x="1" y="1" width="778" height="1686" rx="48"';

test.use({ timezoneId: SAMPLE_TIME_ZONE, locale: 'en-US' });

function drawFrame(attributes) {
  return Buffer.from(`<svg width="780" height="1688"><rect ${FRAME} ${attributes}/></svg>`);
}

async function captureFramedScreen(page, expectedText) {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await page.waitForFunction(() => {
    for (const image of document.images) image.loading = 'eager';
    return [...document.images].every(image => image.complete);
  });
  await waitForStableRender(page);
  return sharp(await page.screenshot({ animations: 'disabled' }))
    .composite([
      { input: drawFrame(''), blend: 'dest-in' },
      { input: drawFrame('fill="none" stroke="#8491A3" stroke-width="2"') },
    ])
    .toBuffer();
}

test("the README's strip of screens", async ({ server, openApp, openSecondApp }) => {
  server.clock.setTime('2027-03-01T17:00Z');
  await createSamplesIfMissing(server.context);

  const page = await openApp(await createSampleSession(server.context, SAMPLE_STUDENT));
  await page.getByRole('button', { name: 'Not now' }).click();
  const feed = await captureFramedScreen(page, /A thought for the week/);
  await openTab(page, 'Schedule');
  const schedule = await captureFramedScreen(page, 'Next up');
  await openTab(page, 'Discover');
  await page
    .getByRole('button', { name: /^Follow / })
    .first()
    .waitFor();
  const discover = await captureFramedScreen(page, 'Morning Mysore');
  await page.getByRole('button', { name: /Morning Mysore/ }).click();
  const event = await captureFramedScreen(page, /Practise at your own pace/);

  const teacherPage = await openSecondApp(
    await createSampleSession(server.context, SAMPLE_TEACHER),
  );
  await teacherPage.emulateMedia({ colorScheme: 'dark' });
  await openTab(teacherPage, 'Studio');
  await teacherPage.getByText('Payouts are active').waitFor();
  const studio = await captureFramedScreen(teacherPage, 'Community flow in the park');

  const strip = await sharp([discover, event, schedule, feed, studio], {
    join: { across: 5, shim: 40, background: '#0000' },
  })
    .png()
    .toBuffer();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(strip).resize(2400).toFile(path.join(OUTPUT_DIRECTORY, 'overview.png'));
});
