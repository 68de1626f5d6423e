import { beforeAll, expect, test } from 'vitest';
import { loadTestPlaces } from '../../support/places.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { buildRequest } from './routeCase.ts';
import { createScenarioLoader } from './routeScenario.ts';
import { ROUTE_TABLE } from './routeTable.ts';

const server = setUpTestServer();
const loadScenario = createScenarioLoader(server);

beforeAll(async () => {
  await loadTestPlaces(server);
});

test('the route table lists every route of the server', () => {
  const endpoints = server.routes.map(route => route.endpoint);
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(endpoints.sort());
});

test.each(Object.entries(ROUTE_TABLE))(
  '%s gives each caller only their own access',
  async (endpoint, routeCase) => {
    const scenario = await loadScenario(endpoint);
    const { method, path, input, owner } = buildRequest(endpoint, routeCase, scenario);
    const sendAs = client =>
      method === 'GET' ? client.get(path, input) : client.send(method, path, input);

    const outsiderResponses = [await sendAs(server.anonymous), await sendAs(scenario.stranger)];
    const responses = [...outsiderResponses, await sendAs(owner)];

    expect(responses.map(response => response.status)).toEqual(routeCase.statuses);
    const outsiderText = JSON.stringify(outsiderResponses.map(response => response.body));
    expect(scenario.privateValues.filter(value => outsiderText.includes(value))).toEqual([]);
  },
);
