import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import phoneSettings from './phone-settings.json';
import { createDevice } from './src/device/createDevice';
import { toAppSettings } from './src/device/phoneSettings';

const device = createDevice(phoneSettings);
const settings = toAppSettings(phoneSettings);

function Root() {
  return <App device={device} settings={settings} />;
}

AppRegistry.registerComponent(appName, () => Root);
