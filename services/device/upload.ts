import BlobUtil from 'react-native-blob-util';

import type {UploadAdapter} from '../adapters';
import {files, resolveDocumentPath} from './files';

/**
 * The caller detects inactivity and aborts. The native timer must not fire first:
 * it runs while the kernel still drains its buffer over a slow link. It cannot be
 * disabled, because iOS reads 0 as 60 seconds.
 */
const NATIVE_TIMEOUT_MS = 24 * 60 * 60 * 1000;

export const upload: UploadAdapter = {
  async uploadFile({url, headers, fields, relativePath, onProgress, signal}) {
    // Android would send a missing file as an empty part.
    if (!(await files.hasFile(relativePath))) {
      throw new Error(`The file ${relativePath} does not exist`);
    }
    if (signal.aborted) {
      throw new Error(`The upload of ${relativePath} was aborted`);
    }
    const parts = [
      ...Object.entries(fields).map(([name, data]) => ({name, data})),
      {
        name: 'file',
        filename: 'photo.jpg',
        type: 'image/jpeg',
        data: BlobUtil.wrap(resolveDocumentPath(relativePath)),
      },
    ];
    const task = BlobUtil.config({timeout: NATIVE_TIMEOUT_MS})
      .fetch('POST', url, headers, parts)
      .uploadProgress(sentByteCount => onProgress(sentByteCount));
    function cancelTask(): void {
      void task.cancel();
    }
    signal.addEventListener('abort', cancelTask);
    try {
      const response = await task;
      const {status} = response.info();
      // Android resolves without a status after an IOException that has no message.
      if (!status) {
        throw new Error(`The upload of ${relativePath} received no response`);
      }
      return {status, body: await response.text()};
    } finally {
      signal.removeEventListener('abort', cancelTask);
    }
  },
};
