import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type {FileAdapter} from '../adapters';

export function resolveDocumentPath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

/** react-native-fs removes the scheme of a URI but does not decode it. */
function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

async function deleteIfExists(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    // Android gives no distinct error code for a missing file.
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}

export const files: FileAdapter = {
  async importFile(temporaryUri, relativePath) {
    const destinationPath = resolveDocumentPath(relativePath);
    await mkdir(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
    await moveFile(convertUriToPath(temporaryUri), destinationPath);
  },
  resolveUri: async relativePath =>
    `file://${encodeURI(resolveDocumentPath(relativePath))}`,
  hasFile: relativePath => exists(resolveDocumentPath(relativePath)),
  async listFiles(relativePath) {
    const directoryPath = resolveDocumentPath(relativePath);
    const entries = (await exists(directoryPath))
      ? await readDir(directoryPath)
      : [];
    return entries
      .filter(entry => entry.isFile())
      .map(entry => `${relativePath}/${entry.name}`);
  },
  deleteFile: relativePath => deleteIfExists(resolveDocumentPath(relativePath)),
  deleteTemporaryFile: temporaryUri =>
    deleteIfExists(convertUriToPath(temporaryUri)),
};
