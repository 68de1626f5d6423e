import express, { type Express } from 'express';
import { loadLandRings, type Ring } from './land.ts';
import { renderTile } from './renderTile.ts';
import { loadTowns, type Town } from './towns.ts';

const MAX_TOWN_COUNT = 150;

/** Serves the preview's map from bundled data, which is read on the first request. */
export function createMapServer(): Express {
  let dataPromise: Promise<[Ring[], Town[]]> | undefined;
  const loadData = (): Promise<[Ring[], Town[]]> =>
    (dataPromise ??= Promise.all([loadLandRings(), loadTowns()]));
  const server = express();

  server.get('/tiles/:zoom/:column/:row', async ({ params }, response) => {
    const tile = {
      zoom: Number(params.zoom),
      column: Number(params.column),
      row: Number(params.row),
    };
    const svg = renderTile(tile, ...(await loadData()));
    response.type('svg').set('Cache-Control', 'max-age=3600').send(svg);
  });

  server.get('/towns', async ({ query }, response) => {
    const [west = 0, south = 0, east = 0, north = 0] = String(query.box).split(',').map(Number);
    const [, towns] = await loadData();
    const matches = towns.filter(
      ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east,
    );
    response.json(matches.slice(0, MAX_TOWN_COUNT));
  });

  return server;
}
