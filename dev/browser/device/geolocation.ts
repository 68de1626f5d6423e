import type { Geolocation } from '../../../src/types/device';

const POSITION_TIMEOUT_MS = 10_000;

export const geolocation: Geolocation = {
  getPosition: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'found', point: { lat: coords.latitude, lng: coords.longitude } }),
        error =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: POSITION_TIMEOUT_MS },
      );
    }),
};
