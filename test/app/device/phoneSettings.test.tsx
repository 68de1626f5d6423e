import { validateReleaseSettings } from '../../../scripts/releaseSettings';
import { toAppSettings } from '../../../src/device/phoneSettings';

const validSettings = {
  version: '1.0.0',
  serverUrl: 'https://unfurl.test/',
  mapTileUrlTemplate: 'https://tiles.test/{z}/{x}/{y}.png',
  mapTileAttribution: '© Tiles',
  androidMapsApiKey: '',
  bugsnagApiKey: '',
};

test('the trailing slash of serverUrl is removed', () => {
  expect(toAppSettings(validSettings).serverUrl).toBe('https://unfurl.test');
});

test('an empty tile template means no tiles', () => {
  expect(toAppSettings({ ...validSettings, mapTileUrlTemplate: '' }).mapTiles).toBeNull();
});

test('a release build accepts valid settings', () => {
  expect(validateReleaseSettings(validSettings)).toEqual([]);
});

test.each([
  ['serverUrl', 'http://unfurl.test'],
  ['serverUrl', 'https://'],
  ['mapTileUrlTemplate', 'http://tiles.test/{z}/{x}/{y}.png'],
  ['mapTileUrlTemplate', 'https://tiles.test/{z}.png'],
  ['mapTileAttribution', ''],
  ['bugsnagApiKey', 'abc'],
])('a release build rejects %s "%s"', (key, value) => {
  const errors = validateReleaseSettings({ ...validSettings, [key]: value });
  expect(errors).toEqual([expect.stringContaining(key)]);
});
