import type { NamedPoint } from '@unfurl/contract';
import {
  bounds,
  divIcon,
  layerGroup,
  marker,
  point,
  type Bounds,
  type LatLngLiteral,
  type Map,
  type Marker,
} from 'leaflet';
import { formatDistance } from '../../../../src/utils/numbers';

const MAX_LABEL_COUNT = 22;
const MAJOR_LABEL_COUNT = 2;
const CHARACTER_WIDTH = 8;
const LABEL_MARGIN = 12;
const LABEL_OFFSET = 36;
const MARKER_HALF_SIZE = point(20, 16);
const MIN_SEARCH_WIDTH_METERS = 20_000;

function createLabel(text: string, position: LatLngLiteral, isMajor: boolean): Marker {
  const element = document.createElement(isMajor ? 'strong' : 'span');
  element.textContent = text;
  element.ariaHidden = 'true';
  const icon = divIcon({ html: element, className: 'map-label', iconSize: [0, 0] });
  return marker(position, { icon, pane: 'overlayPane', interactive: false, keyboard: false });
}

function listMarkerBoxes(map: Map): Bounds[] {
  const origin = map.getContainer().getBoundingClientRect();
  return [...map.getContainer().querySelectorAll('.map-marker')].map(element => {
    const { x, y } = element.getBoundingClientRect();
    const center = point(x - origin.x, y - origin.y);
    return bounds(center.subtract(MARKER_HALF_SIZE), center.add(MARKER_HALF_SIZE));
  });
}

/** Labels each town whose name fits in the viewport, clear of markers and of earlier labels. */
function createTownLabels(map: Map, towns: NamedPoint[]): Marker[] {
  const viewport = bounds([0, 0], map.getSize());
  const occupiedBoxes = listMarkerBoxes(map);
  const isFree = (box: Bounds): boolean =>
    viewport.contains(box) && !occupiedBoxes.some(other => other.overlaps(box));
  const largestTown = towns.find(town => map.getBounds().contains(town));
  const labels: Marker[] = [];

  for (const town of towns) {
    const isMajor = labels.length < MAJOR_LABEL_COUNT;
    const halfSize = point((town.name.length * CHARACTER_WIDTH + LABEL_MARGIN) / 2, LABEL_MARGIN);
    // Only the largest town's label may move, because a moved label misstates the position.
    const box = (town === largestTown ? [0, LABEL_OFFSET, -LABEL_OFFSET] : [0])
      .map(offset => map.latLngToContainerPoint(town).add([0, offset]))
      .map(center => bounds(center.subtract(halfSize), center.add(halfSize)))
      .find(isFree);
    if (!box) continue;
    occupiedBoxes.push(box);
    labels.push(createLabel(town.name, map.containerPointToLatLng(box.getCenter()), isMajor));
  }
  return labels.slice(0, MAX_LABEL_COUNT);
}

/** A viewport with no town in it gets one label with the distance to the nearest. */
function createLabels(map: Map, towns: NamedPoint[]): Marker[] {
  const townLabels = createTownLabels(map, towns);
  if (townLabels.length > 0) return townLabels;

  const center = map.getCenter();
  const [nearest] = towns.toSorted(
    (first, second) => center.distanceTo(first) - center.distanceTo(second),
  );
  if (!nearest) return [];
  const text = `${formatDistance(center.distanceTo(nearest) / 1000)} from ${nearest.name}`;
  const position = map.containerPointToLatLng(map.getSize().divideBy(2).add([0, LABEL_OFFSET]));
  return [createLabel(text, position, true)];
}

/** Keeps the towns in view labelled, until the returned function is called. */
export function addTownLabels(map: Map): () => void {
  const layer = layerGroup().addTo(map);
  let controller = new AbortController();
  let towns: NamedPoint[] = [];

  function drawLabels(): void {
    layer.clearLayers();
    for (const label of createLabels(map, towns)) layer.addLayer(label);
  }

  async function loadTowns(): Promise<void> {
    controller.abort();
    controller = new AbortController();
    const box = map.getBounds().extend(map.getCenter().toBounds(MIN_SEARCH_WIDTH_METERS));
    // An aborted or offline request keeps the current labels.
    const fetchedTowns = await fetch(`/map/towns?box=${box.toBBoxString()}`, {
      signal: controller.signal,
    })
      .then<NamedPoint[]>(response => response.json())
      .catch(() => null);
    if (!fetchedTowns) return;
    towns = fetchedTowns;
    drawLabels();
  }

  const markerObserver = new MutationObserver(drawLabels);
  markerObserver.observe(map.getPanes().markerPane, { childList: true });
  map.on('moveend', loadTowns);
  void loadTowns();
  return () => {
    controller.abort();
    markerObserver.disconnect();
    map.off('moveend', loadTowns);
    layer.remove();
  };
}
