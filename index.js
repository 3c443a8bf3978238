// Metro defers every other import until its first use, so the globals come first.
import 'react-native-get-random-values';
import 'expo';

import {AppRegistry} from 'react-native';

import {App} from './App';
import {name as appName} from './app.json';
import {createPlatformComponents} from './components/device';
import {createDeviceAdapters} from './services/device';
import {readBuildSettings} from './services/device/build-settings';

const {config, hasMapsKey} = readBuildSettings();
const adapters = createDeviceAdapters();
const platformComponents = createPlatformComponents({hasMapsKey});

function PhoneApp() {
  return (
    <App
      adapters={adapters}
      platformComponents={platformComponents}
      config={config}
    />
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
