import './simulator/screen.css';

import type {Root} from 'react-dom/client';
import {Linking} from 'react-native';

import {App} from '../../App';
import {browserAdapters} from './adapters';
import {preloadImages} from './bundled-images';
import {browserComponents} from './components';
import {loadLandRings} from './components/map/land-geometry';
import {followBrowserLocation} from './simulator/browser-location';
import {applyFontScale} from './simulator/font-scale';
import {
  getSettings,
  subscribeToSettings,
  updateSettings,
} from './simulator/settings-store';
import {SystemOverlay} from './simulator/SystemOverlay';

function startDeviceSimulation(): void {
  const {fontScale, hasMapsKey} = getSettings();
  subscribeToSettings(() => {
    const settings = getSettings();
    if (
      settings.fontScale !== fontScale ||
      settings.hasMapsKey !== hasMapsKey
    ) {
      location.reload();
    }
  });
  window.updateDeviceSettings = updateSettings;
  applyFontScale(fontScale);
  void followBrowserLocation();
  // react-native-web lacks this method. The simulated user grants both permissions there.
  Linking.openSettings = async () =>
    updateSettings({isCameraPermitted: true, isLocationPermitted: true});
}

export function startApp(root: Root): void {
  startDeviceSimulation();
  root.render(
    <>
      <App
        adapters={browserAdapters}
        platformComponents={
          getSettings().hasMapsKey
            ? browserComponents
            : {...browserComponents, Map: null}
        }
        config={{apiBaseUrl: `${location.origin}/api`}}
      />
      <SystemOverlay />
    </>,
  );

  // The browser's own offline mode also blocks bundled files. Tests use `isConnected`, which does not.
  if (import.meta.env.DEV) {
    void Promise.allSettled([loadLandRings(), preloadImages()]);
  }
}
