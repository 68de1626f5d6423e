import type { AppSettings } from '../types/settings';

/** The part of phone-settings.json that JavaScript reads. An empty string means "not set". */
export interface PhoneSettings {
  version: string;
  serverUrl: string;
  mapTileUrlTemplate: string;
  mapTileAttribution: string;
  androidMapsApiKey: string;
  bugsnagApiKey: string;
}

export function toAppSettings(settings: PhoneSettings): AppSettings {
  return {
    serverUrl: settings.serverUrl.replace(/\/+$/, ''),
    version: settings.version,
    mapTiles:
      settings.mapTileUrlTemplate === ''
        ? null
        : { urlTemplate: settings.mapTileUrlTemplate, attribution: settings.mapTileAttribution },
  };
}
