import { cullRing, type Ring } from './land.ts';
import { computeOutcode, projectDistance, type WorldPoint } from './projection.ts';
import type { Town } from './towns.ts';

const TILE_SIZE = 512;
const GRID_CELL_SIZE = 32;
const MIN_GRID_ZOOM = 11;
const MAX_TOWNS_PER_TILE = 300;

/** The coastline is generalised, so land is extended to keep waterfront venues on it. */
const COAST_BUFFER_KM = 0.3;

const STYLE_SHEET = `
  svg { --water: #C6E0EE; --coast: #A9CCDF; --land: #E4EFDC; --town: #F7F3EA; --grid: #616F85 }
  @media (prefers-color-scheme: dark) {
    svg { --water: #0C1B2A; --coast: #2B4863; --land: #1F2F2F; --town: #2E3643; --grid: #A0AEC0 }
  }`;

interface TileRequest {
  zoom: number;
  column: number;
  row: number;
}

/** Draws water, land and built-up areas as SVG. At street zoom, a grid makes movement visible. */
export function renderTile(
  { zoom, column, row }: TileRequest,
  landRings: Ring[],
  towns: Town[],
): string {
  const span = 2 ** -zoom;
  const scale = TILE_SIZE / span;
  const [left, top] = [column * span, row * span];
  const box = { left, top, right: left + span, bottom: top + span };
  const coastBuffer = projectDistance(COAST_BUFFER_KM, top + span / 2);

  function formatPoint({ x, y }: WorldPoint): string {
    return `${Math.round((x - left) * scale)} ${Math.round((y - top) * scale)}`;
  }

  const landPath = landRings
    .map(ring => cullRing(ring, box, coastBuffer + span / 100).map(formatPoint))
    .map(points => points.filter((point, index) => point !== points[index - 1]))
    .filter(points => points.length > 2)
    .map(points => `M${points.join('L')}Z`)
    .join('');
  const townCircles = towns
    .filter(town => town.radius * scale > 1 && computeOutcode(town, box, 2 * town.radius) === 0)
    .slice(0, MAX_TOWNS_PER_TILE)
    .map(
      town =>
        `<circle transform="translate(${formatPoint(town)})" r="${2 * town.radius * scale}"/>`,
    );
  const landStrokeWidth = 2 * coastBuffer * scale;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}">
    <style>${STYLE_SHEET}</style>
    <defs>
      <path id="land" d="${landPath}" fill-rule="evenodd" stroke-linejoin="round"/>
      <mask id="land-mask" maskUnits="userSpaceOnUse">
        <use href="#land" fill="white" stroke="white" stroke-width="${landStrokeWidth}"/>
      </mask>
      <radialGradient id="town">
        <stop offset="0.5" stop-color="var(--town)"/>
        <stop offset="1" stop-color="var(--town)" stop-opacity="0"/>
      </radialGradient>
      <pattern id="grid" width="${GRID_CELL_SIZE}" height="${GRID_CELL_SIZE}" patternUnits="userSpaceOnUse">
        <path d="M0 ${GRID_CELL_SIZE}V0H${GRID_CELL_SIZE}" fill="none" stroke="var(--grid)" stroke-opacity="0.22"/>
      </pattern>
    </defs>
    <rect width="100%" height="100%" fill="var(--water)"/>
    <use href="#land" fill="none" stroke="var(--coast)" stroke-width="${landStrokeWidth + 2}"/>
    <g mask="url(#land-mask)">
      <rect width="100%" height="100%" fill="var(--land)"/>
      <g fill="url(#town)">${townCircles.join('')}</g>
      ${zoom >= MIN_GRID_ZOOM ? '<rect width="100%" height="100%" fill="url(#grid)"/>' : ''}
    </g>
  </svg>`;
}
