import type {UploadRequest, UploadResponse} from '../../services/adapters';
import {createErrorResponse} from '../support/fake-http';
import {flushPromises, startSignedInApp} from '../support/test-app';
import type {TestApp} from '../support/test-app';

const HOUR_MS = 3_600_000;

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInApp();
});

function getFlags(id: string) {
  const item = app.getItem(id);
  return item?.kind === 'record'
    ? item.photos.map(photo => photo.uploadFailed)
    : [];
}

async function submitWithFlaggedPhoto() {
  await app.setOnline(false);
  const form = await app.submitRecord({}, 2);
  const photoId = form.values.photos[1]!.id;
  app.network.interceptor = ({route, body}) =>
    route === 'POST /photos' && JSON.stringify(body).includes(photoId)
      ? 'server_error'
      : undefined;
  await app.setOnline(true);
  await jest.advanceTimersByTimeAsync(10 * HOUR_MS);
  return {id: form.id, photoId};
}

/** Reports `byteCounts` as progress, one per `intervalMs`, and then completes the upload. */
function simulateSlowUploads(byteCounts: number[], intervalMs: number) {
  const uploadFile = app.network.uploadFile.bind(app.network);
  return jest
    .spyOn(app.network, 'uploadFile')
    .mockImplementation(
      async (request: UploadRequest): Promise<UploadResponse> => {
        for (const byteCount of byteCounts) {
          request.onProgress(byteCount);
          await new Promise(resolve => setTimeout(resolve, intervalMs));
        }
        return request.signal.aborted
          ? Promise.reject(new Error('Aborted'))
          : uploadFile(request);
      },
    );
}

test('after a restart, only the unacknowledged photo and the record are sent', async () => {
  app.network.interceptor = () =>
    app.network.getRequests('POST /photos').length === 2
      ? 'timeout'
      : undefined;
  const photoIds = (await app.submitRecord({}, 2)).values.photos.map(
    photo => photo.id,
  );
  app.network.clearFaults();
  app.network.requests.length = 0;

  await app.restart();

  expect(app.network.getRequests('POST /photos')).toMatchObject([
    {body: {photoId: photoIds[1]}},
  ]);
  expect(app.serverLogbook.getRecords()).toMatchObject([{photoIds}]);
});

test('uploads six photos at a time', async () => {
  app.network.holdRequests('POST /photos');

  await app.submitRecord({}, 5);
  await app.submitRecord({}, 5);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(app.network.getRequests('POST /photos')).toHaveLength(6);
});

test('starts concurrent uploads 100 ms apart', async () => {
  app.network.holdRequests('POST /photos');

  await app.submitRecord({}, 5);
  await jest.advanceTimersByTimeAsync(250);

  expect(app.network.getRequests('POST /photos')).toHaveLength(3);
});

test('does not start a waiting upload of a deleted record', async () => {
  app.network.holdRequests('POST /photos');
  const {id} = await app.submitRecord({}, 2);

  await app.services.records.deleteEntry(id);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(app.network.getRequests('POST /photos')).toHaveLength(1);
});

test('flags a photo after five failures and holds back its record', async () => {
  const {id} = await submitWithFlaggedPhoto();

  expect(app.network.getRequests('POST /photos')).toHaveLength(1 + 5);
  expect(getFlags(id)).toEqual([false, true]);
  expect(app.getItem(id)).toMatchObject({
    badge: 'queued',
    needsAttention: true,
  });
  expect(app.serverLogbook.getRecords()).toEqual([]);
});

test('a flagged photo can be retried', async () => {
  const {id} = await submitWithFlaggedPhoto();
  app.network.clearFaults();

  await app.services.records.retryEntry(id);
  await flushPromises();

  expect(app.serverLogbook.getRecords()[0]?.photoIds).toHaveLength(2);
});

test('manual retries count toward the five failures', async () => {
  app.network.failRequests('POST /photos', 'server_error');
  const {id} = await app.submitRecord({}, 1);

  for (let retryCount = 0; retryCount < 4; retryCount += 1) {
    await app.services.records.retryEntry(id);
    await flushPromises();
  }

  expect(getFlags(id)).toEqual([true]);
});

test('removing a flagged photo sends the record without it', async () => {
  const {id, photoId} = await submitWithFlaggedPhoto();

  await app.services.records.removeFlaggedPhoto(id, photoId);
  await flushPromises();

  expect(app.serverLogbook.getRecords()[0]?.photoIds).toEqual([
    expect.not.stringContaining(photoId),
  ]);
});

test.each([
  'connection_refused',
  'captive_portal',
  'timeout',
  'rate_limited',
] as const)('a link with the fault %s never flags a photo', async fault => {
  app.network.interceptor = () => fault;
  const {id} = await app.submitRecord({}, 1);

  for (let attempt = 0; attempt < 6; attempt += 1) {
    // Keeps the access token fresh, so that every attempt reaches the upload.
    jest.setSystemTime(Date.now() - 151_000);
    await jest.advanceTimersByTimeAsync(151_000);
    await app.synchronize();
  }

  expect(app.network.getRequests('POST /photos').length).toBeGreaterThan(5);
  expect(getFlags(id)).toEqual([false]);
});

test('flags a photo that the server refuses at once', async () => {
  app.server.setRoute('POST /photos', () =>
    createErrorResponse(413, 'payload_too_large'),
  );

  const {id} = await app.submitRecord({}, 1);

  expect(getFlags(id)).toEqual([true]);
});

test('flags a photo whose file is missing instead of uploading an empty one', async () => {
  await app.setOnline(false);
  const {id} = await app.submitRecord({}, 1);
  app.adapters.files.relativePaths.clear();

  await app.setOnline(true);

  expect(getFlags(id)).toEqual([true]);
  expect(app.network.getRequests('POST /photos')).toEqual([]);
});

test('uploads again only the photo that the server reports missing', async () => {
  app.network.failRequests('POST /records', 'server_error', 1);
  const {id, values} = await app.submitRecord({}, 2);
  app.serverLogbook.photoIds.delete(values.photos[1]!.id);

  await app.synchronize();

  expect(app.network.getRequests('POST /photos')).toHaveLength(3);
  expect(app.getItem(id)?.badge).toBe('submitted');
});

describe('a sent record whose photo the server reports missing', () => {
  let id: string;
  let photoId: string;

  beforeEach(async () => {
    app.network.failRequests('POST /records', 'timeout');
    const form = await app.submitRecord({}, 1);
    [id, photoId] = [form.id, form.values.photos[0]!.id];
    app.serverLogbook.purgeUnclaimedPhotos();
    app.network.failRequests('POST /photos', 'server_error');
    await jest.advanceTimersByTimeAsync(10 * HOUR_MS);
  });

  test('cannot return to draft, because its first request was never answered', async () => {
    expect(await app.services.records.returnToDraft(id)).toBe(false);
  });

  test('can be sent without that photo once it is flagged', async () => {
    await app.services.records.removeFlaggedPhoto(id, photoId);
    await flushPromises();

    expect(app.serverLogbook.getRecords()).toMatchObject([{photoIds: []}]);
  });
});

test('waits while six buffered photos drain at 200 kbit/s', async () => {
  const photoByteCount = 1_500_000;
  const drainDurationMs = (6 * photoByteCount * 8) / 200;
  const uploadFile = simulateSlowUploads([photoByteCount], drainDurationMs);
  const {id} = await app.submitRecord({}, 1);

  await jest.advanceTimersByTimeAsync(drainDurationMs);

  expect(uploadFile).toHaveBeenCalledTimes(1);
  expect(app.getItem(id)?.badge).toBe('submitted');
});

test('sets no deadline for an upload that makes progress', async () => {
  simulateSlowUploads(
    Array.from({length: 60}, (_value, index) => index * 100),
    60_000,
  );
  const {id} = await app.submitRecord({}, 1);

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(app.getItem(id)?.badge).toBe('submitted');
});

test('retries an upload that stays inactive', async () => {
  app.network.failRequests('POST /photos', 'timeout', 1);
  const {id} = await app.submitRecord({}, 1);

  await jest.advanceTimersByTimeAsync(150_000);

  expect(app.getItem(id)?.badge).toBe('submitted');
});

test('deleting a queued record cancels its uploads', async () => {
  app.network.holdRequests('POST /photos');
  const uploadFile = jest.spyOn(app.network, 'uploadFile');
  const {id} = await app.submitRecord({}, 1);

  await app.services.records.deleteEntry(id);

  expect(uploadFile.mock.calls[0]?.[0].signal.aborted).toBe(true);
});
