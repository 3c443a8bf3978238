import {files} from '../../../services/device/files';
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

beforeEach(resetFileSystem);

test('moves a file with a percent-encoded URI into a new directory', async () => {
  addFile('/tmp/egg case.jpg');
  await files.importFile('file:///tmp/egg%20case.jpg', 'photos/1.jpg');
  expect([...filePaths]).toEqual(['/A/Documents/photos/1.jpg']);
});

test('resolves a path after an iOS update moves the documents directory', async () => {
  fileSystemMock.DocumentDirectoryPath = '/B 2/Documents';
  expect(await files.resolveUri('photos/1.jpg')).toBe(
    'file:///B%202/Documents/photos/1.jpg',
  );
});

test('lists files by relative path and omits directories', async () => {
  addFile('/A/Documents/photos/1.jpg');
  addFile('/A/Documents/photos/nested/2.jpg');
  expect(await files.listFiles('photos')).toEqual(['photos/1.jpg']);
});

test('lists no files for a missing directory', async () => {
  expect(await files.listFiles('photos')).toEqual([]);
});

test('deleting a missing file succeeds', async () => {
  await expect(files.deleteFile('photos/1.jpg')).resolves.toBeUndefined();
});

test('a deletion that leaves the file in place rejects', async () => {
  addFile('/tmp/1.jpg');
  fileSystemMock.unlink.mockRejectedValueOnce(new Error('EACCES'));
  await expect(files.deleteTemporaryFile('file:///tmp/1.jpg')).rejects.toThrow(
    'EACCES',
  );
});
