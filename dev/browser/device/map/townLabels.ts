import type { NamedPoint } from '@unfurl/contract';
import {
  bounds,
  divIcon,
  layerGroup,
  marker,
  type Bounds,
  type LatLngLiteral,
  type Map,
  type Marker,
} from 'leaflet';
import { formatDistance } from '../../../../src/utils/numbers';

const MAX_LABEL_COUNT = 22;
const MAJOR_LABEL_COUNT = 2;
const CHARACTER_WIDTH = 8;
const LABEL_MARGIN = 14;
const MIN_SEARCH_WIDTH_METERS = 20_000;

function createLabel(text: string, position: LatLngLiteral, isMajor: boolean): Marker {
  const element = document.createElement(isMajor ? 'strong' : 'span');
  element.textContent = text;
  element.ariaHidden = 'true';
  const icon = divIcon({ html: element, className: 'map-label', iconSize: [0, 0] });
  return marker(position, { icon, pane: 'overlayPane', interactive: false, keyboard: false });
}

/** Keeps each town whose label fits in the viewport without overlapping an earlier one. */
function selectLabelledTowns(map: Map, towns: NamedPoint[]): NamedPoint[] {
  const viewport = bounds([0, 0], map.getSize());
  const occupiedBoxes: Bounds[] = [];
  const labelledTowns: NamedPoint[] = [];
  for (const town of towns) {
    const { x, y } = map.latLngToContainerPoint(town);
    const halfWidth = (town.name.length * CHARACTER_WIDTH + LABEL_MARGIN) / 2;
    const box = bounds([x - halfWidth, y - LABEL_MARGIN], [x + halfWidth, y + LABEL_MARGIN]);
    if (!viewport.contains(box) || occupiedBoxes.some(other => other.intersects(box))) continue;
    occupiedBoxes.push(box);
    labelledTowns.push(town);
  }
  return labelledTowns.slice(0, MAX_LABEL_COUNT);
}

/** A viewport with no town in it gets one label with the distance to the nearest. */
function createLabels(map: Map, towns: NamedPoint[]): Marker[] {
  const labelledTowns = selectLabelledTowns(map, towns);
  if (labelledTowns.length > 0) {
    return labelledTowns.map((town, index) =>
      createLabel(town.name, town, index < MAJOR_LABEL_COUNT),
    );
  }

  const center = map.getCenter();
  const [nearest] = towns.toSorted(
    (first, second) => center.distanceTo(first) - center.distanceTo(second),
  );
  if (!nearest) return [];
  const text = `${formatDistance(center.distanceTo(nearest) / 1000)} from ${nearest.name}`;
  const position = map.containerPointToLatLng(
    map
      .getSize()
      .divideBy(2)
      .add([0, 3 * LABEL_MARGIN]),
  );
  return [createLabel(text, position, true)];
}

/** Labels the towns in view after every move, until the returned function is called. */
export function addTownLabels(map: Map): () => void {
  const layer = layerGroup().addTo(map);
  let controller = new AbortController();

  async function updateLabels(): Promise<void> {
    controller.abort();
    controller = new AbortController();
    const box = map.getBounds().extend(map.getCenter().toBounds(MIN_SEARCH_WIDTH_METERS));
    // An aborted or offline request keeps the current labels.
    const towns = await fetch(`/map/towns?box=${box.toBBoxString()}`, { signal: controller.signal })
      .then<NamedPoint[]>(response => response.json())
      .catch(() => null);
    if (!towns) return;
    layer.clearLayers();
    for (const label of createLabels(map, towns)) layer.addLayer(label);
  }

  map.on('moveend', updateLabels);
  void updateLabels();
  return () => {
    controller.abort();
    map.off('moveend', updateLabels);
    layer.remove();
  };
}
