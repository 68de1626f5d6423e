import { fireEvent, render, screen } from '@testing-library/react-native';
import { LocationMap } from '../../../src/components/maps/LocationMap';
import { useDevice } from '../../../src/hooks/useDevice';
import { useSettings } from '../../../src/hooks/useSettings';
import { createBoundsAround } from '../../../src/utils/geoBounds';
import { createMemoryDevice } from '../support/memoryDevice';

jest.mock('../../../src/hooks/useDevice');
jest.mock('../../../src/hooks/useSettings');

const VENUE = { lat: 52.52, lng: 13.405 };
const OTHER_POINT = { lat: 52.525, lng: 13.41 };
const MAP_TILES = { urlTemplate: 'https://tiles.test/{z}/{x}/{y}.png', attribution: '© Tile Co' };

function buildMap(point) {
  return <LocationMap point={point} yogaStyle="yin" label="Fern" onPointChange={jest.fn()} />;
}

function getMap() {
  return screen.getByLabelText('Map of Fern');
}

beforeEach(() => {
  useDevice.mockReturnValue(createMemoryDevice().device);
  useSettings.mockReturnValue({ mapTiles: MAP_TILES });
});

test('the tiles and their attribution come from the settings', () => {
  render(buildMap(VENUE));

  expect(getMap()).toHaveProp('tileUrlTemplate', MAP_TILES.urlTemplate);
  expect(screen.getByText('© Tile Co')).toBeOnTheScreen();
});

test('a new point moves the map', () => {
  render(buildMap(VENUE));

  screen.rerender(buildMap(OTHER_POINT));

  expect(getMap()).toHaveProp('bounds', createBoundsAround(OTHER_POINT, 1));
});

test('a tapped point does not move the map', () => {
  render(buildMap(VENUE));

  fireEvent.press(getMap(), OTHER_POINT);
  screen.rerender(buildMap(OTHER_POINT));

  expect(getMap()).toHaveProp('bounds', createBoundsAround(VENUE, 1));
});

test('a device without a map renders nothing', () => {
  useDevice.mockReturnValue({ MapView: null });

  expect(render(buildMap(VENUE)).toJSON()).toBeNull();
});
