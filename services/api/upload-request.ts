import type {UploadAdapter, UploadRequest} from '../adapters';
import {createResponseError, RequestError} from './request-error';

export const MAX_CONCURRENT_UPLOADS = 6;

const BASE_INACTIVITY_TIMEOUT_MS = 120_000;
const MIN_LINK_BYTES_PER_MS = 16; // 128 kbit/s

/**
 * Progress counts bytes handed to the socket buffer, which can hold a whole photo. The
 * timeout therefore allows for all of them still to drain over a link that other uploads share.
 */
function getInactivityTimeoutMs(sentByteCount: number): number {
  return (
    BASE_INACTIVITY_TIMEOUT_MS +
    (sentByteCount * MAX_CONCURRENT_UPLOADS) / MIN_LINK_BYTES_PER_MS
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new RequestError('unexpected_response');
  }
}

/** Resolves to the response body. Has no total deadline. Rejects with a `RequestError`. */
export async function sendUpload(
  upload: UploadAdapter,
  request: Omit<UploadRequest, 'onProgress'>,
): Promise<unknown> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | null = setTimeout(
    abort,
    getInactivityTimeoutMs(0),
  );
  request.signal.addEventListener('abort', abort);

  function onProgress(sentByteCount: number): void {
    if (timer !== null) {
      clearTimeout(timer);
      timer = setTimeout(abort, getInactivityTimeoutMs(sentByteCount));
    }
  }

  const {status, body} = await upload
    .uploadFile({...request, onProgress, signal: controller.signal})
    .catch(() => {
      throw new RequestError(
        controller.signal.aborted ? 'timeout' : 'unreachable',
      );
    })
    .finally(() => {
      clearTimeout(timer);
      timer = null;
      request.signal.removeEventListener('abort', abort);
    });
  const json = parseJson(body);
  if (status < 200 || status >= 300) {
    throw createResponseError(status, json);
  }
  return json;
}
