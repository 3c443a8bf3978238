import {Platform} from 'react-native';
import {PERMISSIONS, request, requestMultiple} from 'react-native-permissions';
import type {PermissionStatus} from 'react-native-permissions';

/** An approximate location counts as granted: each fix states its accuracy. */
export async function requestLocationPermission(): Promise<boolean> {
  // Android 12 and later ignore a request for the fine permission alone.
  const statuses = await requestMultiple(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
  );
  return Object.values(statuses).includes('granted');
}

/**
 * Without access, the iOS picker opens a black viewfinder and reports no error.
 * Android delegates to the camera app, for which no permission is needed.
 */
export async function requestCameraPermission(): Promise<PermissionStatus> {
  return Platform.OS === 'ios' ? request(PERMISSIONS.IOS.CAMERA) : 'granted';
}
