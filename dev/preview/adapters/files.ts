import * as keyValue from 'idb-keyval';

import type {FileAdapter} from '../../../services/adapters';

/** As on a phone, a missing file still has a URI, which fails to load. */
const MISSING_FILE_URI = 'data:,';

const fileStore = keyValue.createStore('documents', 'files');
const objectUrls = new Map<string, string>();

export function readFile(relativePath: string): Promise<Blob | undefined> {
  return keyValue.get<Blob>(relativePath, fileStore);
}

/** A temporary file is an object URL, so it does not survive a restart. */
export async function readTemporaryFile(temporaryUri: string): Promise<Blob> {
  return (await fetch(temporaryUri)).blob();
}

export const files: FileAdapter = {
  async importFile(temporaryUri, relativePath) {
    await keyValue.set(
      relativePath,
      await readTemporaryFile(temporaryUri),
      fileStore,
    );
    objectUrls.delete(relativePath);
    URL.revokeObjectURL(temporaryUri);
  },
  async resolveUri(relativePath) {
    const file = await readFile(relativePath);
    if (file === undefined) {
      return MISSING_FILE_URI;
    }
    const objectUrl = objectUrls.get(relativePath) ?? URL.createObjectURL(file);
    objectUrls.set(relativePath, objectUrl);
    return objectUrl;
  },
  hasFile: async relativePath => (await readFile(relativePath)) !== undefined,
  async listFiles(relativePath) {
    const filePaths = await keyValue.keys<string>(fileStore);
    return filePaths.filter(
      filePath => filePath.replace(/\/?[^/]*$/, '') === relativePath,
    );
  },
  async deleteFile(relativePath) {
    await keyValue.del(relativePath, fileStore);
    URL.revokeObjectURL(objectUrls.get(relativePath) ?? MISSING_FILE_URI);
    objectUrls.delete(relativePath);
  },
  deleteTemporaryFile: async temporaryUri => URL.revokeObjectURL(temporaryUri),
};
