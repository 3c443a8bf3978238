import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

import {createPhotoPickerAdapter} from '../../../services/device/photo-picker';
import {
  addFile,
  filePaths,
  fileSystemMock,
  resetFileSystem,
} from './file-system-mock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./file-system-mock').fileSystemMock,
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const ANDROID_PREFIX = '/cache/rn_image_picker_lib_temp_';

function selectAndroidPhotos(names: string[]) {
  jest.mocked(launchImageLibrary).mockImplementationOnce(async () => ({
    assets: names.map(name => {
      addFile(`${ANDROID_PREFIX}${name}.jpg`);
      addFile(`${ANDROID_PREFIX}${name}-unreported.jpg`);
      return {
        uri: `file://${ANDROID_PREFIX}${name}.jpg`,
        width: 4000,
        height: 3000,
        type: 'image/jpeg',
      };
    }),
  }));
}

beforeEach(() => {
  resetFileSystem();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('returns the picked photos', async () => {
  selectAndroidPhotos(['a']);
  expect(await createPhotoPickerAdapter().pickPhotos(5)).toEqual({
    status: 'picked',
    photos: [{uri: `file://${ANDROID_PREFIX}a.jpg`, width: 4000, height: 3000}],
  });
});

test('deletes the unreported copy that Android makes of an original', async () => {
  selectAndroidPhotos(['a']);
  await createPhotoPickerAdapter().pickPhotos(5);
  expect([...filePaths]).toEqual([`${ANDROID_PREFIX}a.jpg`]);
});

test('drops and deletes photos beyond the limit', async () => {
  selectAndroidPhotos(['a', 'b']);
  const result = await createPhotoPickerAdapter().pickPhotos(1);
  expect(result).toHaveProperty('photos.length', 1);
  expect([...filePaths]).toEqual([`${ANDROID_PREFIX}a.jpg`]);
});

test('a second pick keeps the files of the first', async () => {
  const picker = createPhotoPickerAdapter();
  selectAndroidPhotos(['a']);
  await picker.pickPhotos(5);
  selectAndroidPhotos(['b']);
  await picker.pickPhotos(4);
  expect(filePaths).toContain(`${ANDROID_PREFIX}a.jpg`);
});

test('a failed clean-up does not lose the photo', async () => {
  selectAndroidPhotos(['a']);
  fileSystemMock.unlink.mockRejectedValueOnce(new Error('EACCES'));
  expect(await createPhotoPickerAdapter().pickPhotos(5)).toHaveProperty(
    'status',
    'picked',
  );
});

test.each([
  ['android', `${ANDROID_PREFIX}a.jpg`, '/cache/other.jpg'],
  ['ios', '/tmp/68753A44-4D6F-1226-9C60-0050E4C00067.jpg', '/tmp/other.jpg'],
] as const)(
  'deletes only leftover originals at start-up on %s',
  async (platform, originalPath, otherPath) => {
    jest.replaceProperty(Platform, 'OS', platform);
    addFile(originalPath);
    addFile(otherPath);
    createPhotoPickerAdapter();
    await new Promise<void>(resolve => setImmediate(resolve));
    expect([...filePaths]).toEqual([otherPath]);
  },
);

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'permission_denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{errorCode: 'others'}, 'unavailable'],
] as const)(
  'reports the camera response %j as %s',
  async (response, status) => {
    jest.mocked(launchCamera).mockResolvedValueOnce(response);
    expect(await createPhotoPickerAdapter().takePhoto()).toEqual({status});
  },
);

test('does not open the iOS camera when access is blocked', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(request).mockResolvedValueOnce('blocked');
  expect(await createPhotoPickerAdapter().takePhoto()).toEqual({
    status: 'permission_denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});
