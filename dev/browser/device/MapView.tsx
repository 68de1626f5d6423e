import type { Device } from '../../../src/types/device';

export const MapView: Device['MapView'] = null;
