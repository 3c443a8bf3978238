import type {
  UploadAdapter,
  UploadRequest,
  UploadResponse,
} from '../../../services/adapters';
import {getSettings} from '../simulator/settings-store';
import {readFile} from './files';
import {abortWhenOffline} from './network';

const SIMULATED_FAILURE: UploadResponse = {
  status: 500,
  body: JSON.stringify({
    code: 'internal_error',
    message: 'Simulated upload failure',
  }),
};

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function postForm(
  {url, headers, onProgress, signal}: UploadRequest,
  form: FormData,
): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = event => onProgress(event.loaded);
    request.onload = () =>
      resolve({status: request.status, body: request.responseText});
    request.onerror = () => reject(new Error(`POST ${url} failed`));
    request.onabort = () => reject(signal.reason);
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export const upload: UploadAdapter = {
  async uploadFile(request) {
    const file = await readFile(request.relativePath);
    if (file === undefined) {
      throw new Error(
        `No file exists at relativePath "${request.relativePath}"`,
      );
    }
    const signal = abortWhenOffline(request.signal);
    signal.throwIfAborted();
    if (getSettings().shouldFailUploads) {
      return SIMULATED_FAILURE;
    }
    const form = new FormData();
    for (const [name, value] of Object.entries(request.fields)) {
      form.append(name, value);
    }
    form.append('file', file, 'photo.jpg');
    return postForm({...request, signal}, form);
  },
};
