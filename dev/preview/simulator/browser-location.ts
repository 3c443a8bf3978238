import {updateSettings} from './settings-store';

/**
 * Copies a decided browser permission, and the browser's position, into the settings,
 * so that DevTools' sensor emulation works where the controls are hidden. Never prompts.
 */
export async function followBrowserLocation(): Promise<void> {
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  if (state === 'prompt') {
    return;
  }
  updateSettings({isLocationPermitted: state === 'granted'});
  navigator.geolocation.watchPosition(({coords}) =>
    updateSettings({position: {lat: coords.latitude, lng: coords.longitude}}),
  );
}
