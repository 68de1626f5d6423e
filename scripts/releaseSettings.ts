import type { PhoneSettings } from '../src/device/phoneSettings.ts';

const TILE_PLACEHOLDERS = ['{z}', '{x}', '{y}'];

function isHttpsUrl(url: string): boolean {
  return url.startsWith('https://') && URL.canParse(url);
}

function validateMapTiles({ mapTileUrlTemplate, mapTileAttribution }: PhoneSettings): string[] {
  if (mapTileUrlTemplate === '') return [];
  const errors = [];
  if (!isHttpsUrl(mapTileUrlTemplate)) errors.push('mapTileUrlTemplate must be an https:// URL.');
  if (!TILE_PLACEHOLDERS.every(placeholder => mapTileUrlTemplate.includes(placeholder))) {
    errors.push('mapTileUrlTemplate must contain {z}, {x} and {y}.');
  }
  if (mapTileAttribution === '') {
    errors.push('mapTileAttribution is required when mapTileUrlTemplate is set.');
  }
  return errors;
}

/** Returns one message for each value that a release build cannot use. */
export function validateReleaseSettings(settings: PhoneSettings): string[] {
  const errors = validateMapTiles(settings);
  if (!isHttpsUrl(settings.serverUrl)) {
    errors.push(`serverUrl must be an https:// URL, but is "${settings.serverUrl}".`);
  }
  if (!/^([0-9a-f]{32})?$/.test(settings.bugsnagApiKey)) {
    errors.push('bugsnagApiKey must be empty or 32 hexadecimal digits.');
  }
  return errors;
}
