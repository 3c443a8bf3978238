/** An in-memory @dr.pogodin/react-native-fs that rejects where the native modules do. */
export const filePaths = new Set<string>();
const directoryPaths = new Set<string>();

function getParentPath(path: string) {
  return path.slice(0, path.lastIndexOf('/'));
}

export function addFile(path: string) {
  filePaths.add(path);
  directoryPaths.add(getParentPath(path));
}

export const fileSystemMock = {
  DocumentDirectoryPath: '/A/Documents',
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/tmp',
  exists: async (path: string) =>
    filePaths.has(path) || directoryPaths.has(path),
  async mkdir(path: string) {
    directoryPaths.add(path);
  },
  async moveFile(sourcePath: string, destinationPath: string) {
    if (
      !directoryPaths.has(getParentPath(destinationPath)) ||
      !filePaths.delete(sourcePath)
    ) {
      throw new Error('ENOENT: no such file or directory');
    }
    filePaths.add(destinationPath);
  },
  async readDir(directoryPath: string) {
    if (!directoryPaths.has(directoryPath)) {
      throw new Error('Folder does not exist');
    }
    return [...filePaths, ...directoryPaths]
      .filter(path => getParentPath(path) === directoryPath)
      .map(path => ({
        path,
        name: path.slice(directoryPath.length + 1),
        isFile: () => filePaths.has(path),
      }));
  },
  unlink: jest.fn(async (path: string) => {
    if (!filePaths.delete(path)) {
      throw new Error('File does not exist');
    }
  }),
};

export function resetFileSystem() {
  filePaths.clear();
  directoryPaths.clear();
  fileSystemMock.DocumentDirectoryPath = '/A/Documents';
}
