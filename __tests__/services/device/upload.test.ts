import {DeviceEventEmitter, NativeModules} from 'react-native';

import {upload} from '../../../services/device/upload';
import {addFile, resetFileSystem} from './file-system-mock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./file-system-mock').fileSystemMock,
);
// The library's JavaScript runs unchanged over a mock of its native module.
jest.mock('react-native-blob-util', () => {
  require('react-native').NativeModules.ReactNativeBlobUtil = {
    getConstants: () => ({}),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    enableUploadProgressReport: jest.fn(),
    cancelRequest: jest.fn(),
  };
  return jest.requireActual('react-native-blob-util');
});

const {fetchBlobForm, cancelRequest} = NativeModules.ReactNativeBlobUtil;

function createRequest(signal = new AbortController().signal) {
  return {
    url: 'https://api.example.org/photos',
    headers: {Authorization: 'Bearer token'},
    fields: {recordId: 'record-1', photoId: 'photo-1'},
    relativePath: 'photos/1.jpg',
    onProgress: jest.fn(),
    signal,
  };
}

async function startUpload(signal?: AbortSignal) {
  const request = createRequest(signal);
  const result = upload.uploadFile(request);
  await new Promise<void>(resolve => setImmediate(resolve));
  const [options, taskId, , , , parts, complete] = fetchBlobForm.mock.lastCall;
  return {request, result, options, taskId, parts, complete};
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  addFile('/A/Documents/photos/1.jpg');
});

test('sends the text fields before the file', async () => {
  const {parts} = await startUpload();
  expect(parts).toEqual([
    {name: 'recordId', data: 'record-1'},
    {name: 'photoId', data: 'photo-1'},
    {
      name: 'file',
      filename: 'photo.jpg',
      type: 'image/jpeg',
      data: 'ReactNativeBlobUtil-file:///A/Documents/photos/1.jpg',
    },
  ]);
});

test('the native timeout outlasts six 10 MB photos at 50 kbit/s', async () => {
  const {options} = await startUpload();
  expect(options.timeout).toBeGreaterThan(((6 * 10e6 * 8) / 50e3) * 1000);
});

test.each([201, 422, 503])(
  'resolves with status %i and the body',
  async status => {
    const {result, complete} = await startUpload();
    complete(null, 'utf8', '{}', {status});
    expect(await result).toEqual({status, body: '{}'});
  },
);

test('reports the number of bytes sent', async () => {
  const {request, taskId} = await startUpload();
  DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', {
    taskId,
    written: 10240,
    total: 400000,
  });
  expect(request.onProgress).toHaveBeenCalledWith(10240);
});

test('rejects on a transport error', async () => {
  const {result, complete} = await startUpload();
  complete('The network connection was lost.', null, null);
  await expect(result).rejects.toThrow('connection was lost');
});

test('rejects on an Android transport error without a message', async () => {
  const {result, complete} = await startUpload();
  complete(null, null, null);
  await expect(result).rejects.toThrow('received no response');
});

test('an abort cancels the native request', async () => {
  const controller = new AbortController();
  const {result, taskId} = await startUpload(controller.signal);
  controller.abort();
  await expect(result).rejects.toThrow('canceled');
  expect(cancelRequest).toHaveBeenCalledWith(taskId, expect.any(Function));
});

test('sends nothing after an early abort', async () => {
  const controller = new AbortController();
  const result = upload.uploadFile(createRequest(controller.signal));
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
  expect(fetchBlobForm).not.toHaveBeenCalled();
});

test('sends nothing for a missing file', async () => {
  resetFileSystem();
  await expect(upload.uploadFile(createRequest())).rejects.toThrow(
    'does not exist',
  );
  expect(fetchBlobForm).not.toHaveBeenCalled();
});
