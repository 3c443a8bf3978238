import {ImageManipulator} from 'expo-image-manipulator';

import {photoResizer} from '../../../services/device/photo-resizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

const PHOTO = {uri: 'file:///tmp/a.heic', width: 4000, height: 3000};

function mockDecodedImage(width: number, height: number) {
  let scale = 1;
  const release = jest.fn();
  const context = {
    release,
    resize(size: {width?: number; height?: number}) {
      scale = size.width ? size.width / width : Number(size.height) / height;
    },
    renderAsync: jest.fn(async () => {
      const size = {width: width * scale, height: height * scale};
      return {
        ...size,
        release,
        saveAsync: async ({format}: {format: string}) => ({
          ...size,
          uri: `file:///cache/b.${format}`,
          base64: null,
        }),
      };
    }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

test('limits the long side of a landscape photo', async () => {
  mockDecodedImage(4000, 3000);
  expect(await photoResizer.resizePhoto(PHOTO, 2048)).toMatchObject({
    width: 2048,
    height: 1536,
  });
});

test('measures the upright image and not the dimensions from the picker', async () => {
  mockDecodedImage(3000, 4000);
  expect(await photoResizer.resizePhoto(PHOTO, 2048)).toMatchObject({
    width: 1536,
    height: 2048,
  });
});

test('transcodes a small HEIC photo to JPEG without upscaling', async () => {
  mockDecodedImage(800, 600);
  expect(await photoResizer.resizePhoto(PHOTO, 2048)).toEqual({
    uri: 'file:///cache/b.jpeg',
    width: 800,
    height: 600,
  });
});

test('releases the context and both bitmaps', async () => {
  const {release} = mockDecodedImage(4000, 3000);
  await photoResizer.resizePhoto(PHOTO, 2048);
  expect(release).toHaveBeenCalledTimes(3);
});

test('releases the context of an unreadable photo', async () => {
  const {release, renderAsync} = mockDecodedImage(0, 0);
  renderAsync.mockRejectedValueOnce(new Error('Loading bitmap failed'));
  await expect(photoResizer.resizePhoto(PHOTO, 2048)).rejects.toThrow(
    'Loading bitmap failed',
  );
  expect(release).toHaveBeenCalledTimes(1);
});
