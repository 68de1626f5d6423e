import {
  clickButton,
  createBerlinStudent,
  expectEventTitles,
  getPointNorthOfBerlin,
  openDiscover,
  submitFilterSheet,
} from '../browser/support/discover.ts';
import { test } from '../browser/support/fixtures.ts';
import { createEvent, createTeacher } from '../support/factories.ts';

test('Discover filters', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const [near, far] = [getPointNorthOfBerlin(5), getPointNorthOfBerlin(60)];
  await createEvent(teacher, { title: 'Near vinyasa', styles: ['vinyasa'], ...near });
  await createEvent(teacher, { title: 'Near yin', styles: ['yin'], ...near });
  await createEvent(teacher, { title: 'Far vinyasa', styles: ['vinyasa'], ...far });
  const page = await openDiscover(openApp, await createBerlinStudent(server));

  await clickButton(page, 'Filters');
  await page.getByRole('radio', { name: '25 km' }).click();
  await page.getByRole('checkbox', { name: 'Vinyasa' }).click();
  await submitFilterSheet(page);

  await expectEventTitles(page, ['Near vinyasa']);
});
