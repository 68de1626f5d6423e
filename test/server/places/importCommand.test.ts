import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createEvent, createTeacher } from '../../support/factories.ts';
import { buildDumpLine, loadTestPlaces } from '../../support/places.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

const server = setUpTestServer();
const directory = mkdtempSync(join(tmpdir(), 'unfurl-import-'));
beforeAll(() => loadTestPlaces(server));
afterAll(() => rmSync(directory, { recursive: true }));

function runImport(fileName: string) {
  const args = [
    '--prefix',
    PROJECT_DIRECTORY,
    'run',
    'import-places',
    '-w',
    'server',
    '--',
    fileName,
  ];
  const env = { ...process.env, DATABASE_URL: server.environment.DATABASE_URL };
  return promisify(execFile)('npm', args, { cwd: directory, env });
}

test('a relative path starts at the directory in which npm was run', async () => {
  writeFileSync(join(directory, 'streets.csv'), 'LON,LAT,NUMBER,STREET\n13.4,52.5,1,Farnweg');
  const { stdout } = await runImport('streets.csv');
  expect(stdout).toContain('Imported 1 row (OpenAddresses CSV).');
});

test('an imported town is given to an event that had none', async () => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher, { lat: 9.98, lng: -85.65 });
  writeFileSync(
    join(directory, 'CR.txt'),
    buildDumpLine('Nosara||9.98|-85.65|PPL|CR.03|5000|', 900),
  );
  await runImport('CR.txt');
  expect((await teacher.get(`/events/${event.id}`)).body.locality).toBe('Nosara');
});

test('a missing file fails the command and is named', async () => {
  await expect(runImport('absent.csv')).rejects.toThrow(/Cannot open .*absent\.csv \(ENOENT\)/);
});
