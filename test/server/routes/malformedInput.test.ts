import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { createUser } from '../../support/factories.ts';
import { loadTestPlaces } from '../../support/places.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { connectUser, openSocket } from '../../support/sockets.ts';
import { malformedValue } from './malformedValues.ts';
import { buildRequest } from './routeCase.ts';
import { createScenarioLoader } from './routeScenario.ts';
import { ROUTE_TABLE } from './routeTable.ts';

const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 15);
const MALFORMED_PARAMETERS = ['%00', '%E0%A4%A', "'", 'a'.repeat(2000)];
const MALFORMED_BODIES = [
  ['application/json', '{"title":'],
  ['application/json', '[]'],
  ['application/json', 'null'],
  ['application/json', '{"__proto__":{"title":1},"constructor":1}'],
  ['application/json', `{"text":"${'a'.repeat(200_000)}"}`],
  ['application/json; charset=unknown', '{}'],
  ['application/x-www-form-urlencoded', 'state=%00&code=%ED%A0%80'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x\r\nbroken'],
  ['text/plain', undefined],
];

const server = setUpTestServer();
const loadScenario = createScenarioLoader(server);

beforeAll(async () => {
  await loadTestPlaces(server);
});

function expectCleanResponse({ status, body }) {
  expect(status).toBeLessThan(500);
  expect(JSON.stringify(body)).not.toMatch(/node_modules|\.ts:\d/);
  if (status === 422) expect(Object.keys(body.error.fields)).not.toEqual([]);
}

function toQueryValue(value) {
  return [value].flat().map(item => (typeof item === 'string' ? item : JSON.stringify(item)));
}

describe.each(Object.entries(ROUTE_TABLE))('%s', (endpoint, routeCase) => {
  const fields = routeCase.schemas?.flatMap(schema => Object.keys(schema.fields)) ?? [];
  let request;

  beforeAll(async () => {
    request = buildRequest(endpoint, routeCase, await loadScenario(endpoint));
  });

  test('any value in any field gets a clean response', async () => {
    const { method, path, input, owner } = request;
    const fieldName = fc.noBias(fc.constantFrom(...fields, 'state'));
    await fc.assert(
      fc.asyncProperty(fieldName, malformedValue, async (field, value) => {
        const response =
          method === 'GET'
            ? await owner.get(path, { ...input, [field]: toQueryValue(value) })
            : await owner.send(method, path, { ...input, [field]: value });
        expectCleanResponse(response);
      }),
      { numRuns: 1 + fields.length * RUNS_PER_FIELD, examples: [['state', '\u0000']] },
    );
  });

  if (endpoint.includes(':')) {
    test('a malformed path parameter gets a clean response', async () => {
      for (const parameter of MALFORMED_PARAMETERS) {
        const path = request.pattern.replaceAll(/:\w+/g, parameter);
        expectCleanResponse(await request.owner.send(request.method, path));
      }
    });
  }

  if (!endpoint.startsWith('GET')) {
    test('a malformed or oversized body is no server error', async () => {
      for (const [contentType, body] of MALFORMED_BODIES) {
        const headers = {
          authorization: `Bearer ${request.owner.token}`,
          'content-type': contentType,
        };
        const response = await fetch(server.url + request.path, {
          method: request.method,
          headers,
          body,
        });
        expect(response.status, await response.text()).toBeLessThan(500);
      }
    });
  }
});

test('the socket server keeps serving after any frames, signed in or not', async () => {
  const user = await createUser(server);
  const frame = fc.oneof(
    malformedValue,
    fc.record({ token: malformedValue }),
    fc.record({
      type: fc.constant('watch'),
      eventIds: fc.oneof(malformedValue, fc.array(malformedValue)),
    }),
    fc.record({
      type: fc.constant('acknowledge'),
      pushIds: fc.oneof(malformedValue, fc.array(malformedValue)),
    }),
  );
  const payload = fc.oneof(
    frame.map(value => JSON.stringify(value)),
    fc.uint8Array(),
    fc.constant('a'.repeat(1_000_000)),
  );

  await fc.assert(
    fc.asyncProperty(fc.boolean(), payload, async (isSignedIn, data) => {
      const { socket, closeCode } = await (isSignedIn ? connectUser(user) : openSocket(server.url));
      socket.send(data);
      socket.close(1000);
      expect([1000, 1009, 4400, 4401]).toContain(await closeCode);
    }),
  );
  await expect(connectUser(user)).resolves.toBeDefined();
});
