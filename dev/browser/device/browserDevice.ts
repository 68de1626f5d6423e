import type { Device } from '../../../src/types/device';
import { calendar } from './calendar';
import { connectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { geolocation } from './geolocation';
import { links } from './links';
import { MapView } from './MapView';
import { notifications } from './notifications';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';
import { storage } from './storage';
import { tokenStore } from './tokenStore';
import { WebView } from './WebView';

export const browserDevice: Device = {
  platform: 'android',
  tokenStore,
  storage,
  connectivity,
  geolocation,
  notifications,
  calendar,
  sharing,
  photoPicker,
  links,
  crashReporter,
  MapView,
  WebView,
  DateTimePicker,
};
