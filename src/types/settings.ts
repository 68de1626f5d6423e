interface MapTiles {
  /** Contains `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  attribution: string;
}

/** Build settings that the entry point passes to `App`. */
export interface AppSettings {
  /** Has no trailing slash. */
  serverUrl: string;
  version: string;
  mapTiles: MapTiles | null;
}
