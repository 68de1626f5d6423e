import { createEvent, createTeacher, createUser } from '../support/factories.ts';
import {
  applyFilter,
  clickButton,
  createBerlinStudent,
  expectEventTitles,
  getMapPins,
  getPointNorthOfBerlin,
  openDiscover,
  panMap,
} from './support/discover.ts';
import { expect, test } from './support/fixtures.ts';

async function openMap(openApp, user) {
  const page = await openDiscover(openApp, user);
  await clickButton(page, 'Show map');
  return page;
}

test('a pin shows its own events', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  await createEvent(teacher, { title: 'City flow' });
  await createEvent(teacher, {
    title: 'Forest yin',
    styles: ['yin'],
    ...getPointNorthOfBerlin(20),
  });
  const page = await openMap(openApp, await createBerlinStudent(server));

  await clickButton(page, '1 event, Yin');

  await expectEventTitles(page, ['Forest yin']);
});

test('a pin counts matches beyond the first page', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  await Promise.all(Array.from({ length: 22 }, () => createEvent(teacher)));

  const page = await openMap(openApp, await createBerlinStudent(server));

  await expect(getMapPins(page)).toHaveAccessibleName('22 events, Vinyasa');
});

test('a cluster separates into its venues when pressed', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  await createEvent(teacher);
  await createEvent(teacher, getPointNorthOfBerlin(1));
  const page = await openMap(openApp, await createBerlinStudent(server));

  await clickButton(page, '2 events, Vinyasa');

  await expect(getMapPins(page)).toHaveCount(2);
});

test('without a place the map fits every match', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  await createEvent(teacher);
  await createEvent(teacher, getPointNorthOfBerlin(60));

  const page = await openMap(openApp, await createUser(server));

  await expect(getMapPins(page)).toHaveCount(2);
});

test('Search this area moves the search to the panned map', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  await createEvent(teacher, {
    title: 'City flow',
    startAt: server.clock.getTimeAfter({ days: 1 }),
  });
  await createEvent(teacher, { title: 'Lake flow', ...getPointNorthOfBerlin(35) });
  const page = await openMap(openApp, await createBerlinStudent(server));
  await expect(getMapPins(page)).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Search this area' })).toBeHidden();

  await panMap(page, 'ArrowUp');
  await clickButton(page, 'Search this area');

  await expect(getMapPins(page)).toHaveCount(2);
  await clickButton(page, 'Show list');
  await expectEventTitles(page, ['City flow', 'Lake flow']);
});

test('an empty map offers a wider search', async ({ server, openApp }) => {
  await createEvent(await createTeacher(server));
  const page = await openMap(openApp, await createBerlinStudent(server));
  await applyFilter(page, 'Style', 'Yin');
  await expect(getMapPins(page)).toHaveCount(0);

  await clickButton(page, 'Search all styles');

  await expect(getMapPins(page)).toHaveCount(1);
});
