import type {DeviceAdapters} from '../adapters';
import {appState} from './app-state';
import {authorization} from './authorization';
import {createConnectivityAdapter} from './connectivity';
import {files} from './files';
import {imageCache} from './image-cache';
import {keychain} from './keychain';
import {locale} from './locale';
import {createLocationAdapter} from './location';
import {network} from './network';
import {createPhotoPickerAdapter} from './photo-picker';
import {photoResizer} from './photo-resizer';
import {storage} from './storage';
import {upload} from './upload';

export function createDeviceAdapters(): DeviceAdapters {
  return {
    appState,
    authorization,
    connectivity: createConnectivityAdapter(),
    files,
    imageCache,
    keychain,
    locale,
    location: createLocationAdapter(),
    network,
    photoPicker: createPhotoPickerAdapter(),
    photoResizer,
    storage,
    upload,
  };
}
