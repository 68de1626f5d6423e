import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { MapView } from '../../../src/device/MapView';
import { mockPlatform } from '../support/platform';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));

const bounds = { north: 52, south: 50, east: 1, west: -1 };
const defaultProps = {
  bounds,
  markers: [],
  tileUrlTemplate: null,
  isInteractive: true,
  accessibilityLabel: 'Map',
};
const nativeMap = {
  animateToRegion: jest.fn(),
  getMapBoundaries: async () => ({
    northEast: { latitude: -16, longitude: 181 },
    southWest: { latitude: -18, longitude: 177 },
  }),
};

function renderMap(props = {}) {
  render(<MapView {...defaultProps} {...props} />, { createNodeMock: () => nativeMap });
  const map = screen.getByLabelText('Map');
  fireEvent(map, 'mapReady');
  return map;
}

beforeEach(() => mockPlatform('ios'));

test('equal bounds in a new object do not move the map', () => {
  renderMap();
  screen.rerender(<MapView {...defaultProps} bounds={{ ...bounds }} />);
  expect(nativeMap.animateToRegion).not.toHaveBeenCalled();
});

test('the map moves to new bounds that cross the antimeridian', () => {
  renderMap();
  screen.rerender(<MapView {...defaultProps} bounds={{ ...bounds, west: 178, east: -174 }} />);
  expect(nativeMap.animateToRegion).toHaveBeenCalledWith({
    latitude: 51,
    longitude: -178,
    latitudeDelta: 2,
    longitudeDelta: 8,
  });
});

test('the first visible area is reported with valid longitudes', async () => {
  const onBoundsChange = jest.fn();
  renderMap({ onBoundsChange });
  const expectedBounds = { north: -16, south: -18, east: -179, west: 177 };
  await waitFor(() =>
    expect(onBoundsChange).toHaveBeenCalledWith(expectedBounds, { isGesture: false }),
  );
});

test('a move after a touch is a gesture on iOS', async () => {
  const onBoundsChange = jest.fn();
  const map = renderMap({ onBoundsChange });
  fireEvent(map, 'touchStart');
  fireEvent(map, 'regionChangeComplete', {}, { isGesture: false });
  await waitFor(() =>
    expect(onBoundsChange).toHaveBeenLastCalledWith(expect.anything(), { isGesture: true }),
  );
});

test('tiles replace the base map on Android', () => {
  mockPlatform('android');
  const map = renderMap({ tileUrlTemplate: 'https://tiles.test/{z}/{x}/{y}.png' });
  expect(map).toHaveProp('mapType', 'none');
});
