import {buildRecordForm} from '../support/fixtures';
import {flushPromises, startSignedInApp} from '../support/test-app';
import type {TestApp} from '../support/test-app';

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInApp();
});

function pickFromLibrary(uris: string[]) {
  const photos = uris.map(uri => ({uri, width: 800, height: 600}));
  jest
    .spyOn(app.adapters.photoPicker, 'pickPhotos')
    .mockResolvedValue({status: 'picked', photos});
  return app.services.forms.addPhotos(buildRecordForm(), 'library');
}

describe('importing', () => {
  test('moves the resized photo to the documents directory and leaves no temporary file', async () => {
    const {values} = await app.takePhotos(buildRecordForm(), 1);

    expect([...app.adapters.files.relativePaths]).toEqual([
      values.photos[0]?.relativePath,
    ]);
    expect(app.adapters.files.temporaryUris.size).toBe(0);
  });

  test('re-encodes even a small photo named .jpg, and gives the resizer a URI with a scheme', async () => {
    const resizePhoto = jest.spyOn(app.adapters.photoResizer, 'resizePhoto');

    await pickFromLibrary(['/cache/a.jpg']);

    expect(resizePhoto).toHaveBeenCalledWith(
      expect.objectContaining({uri: 'file:///cache/a.jpg'}),
      2048,
    );
  });

  test('keeps the other photos when one cannot be read', async () => {
    jest
      .spyOn(app.adapters.photoResizer, 'resizePhoto')
      .mockRejectedValueOnce(new Error('Not downloaded'));

    const result = await pickFromLibrary(['file:///a.jpg', 'file:///b.jpg']);

    expect(result).toMatchObject({
      photos: [{source: 'library'}],
      failedCount: 1,
    });
  });

  test('adds no photo beyond the fifth', async () => {
    const {values} = await app.takePhotos(buildRecordForm(), 6);

    expect(values.photos).toHaveLength(5);
  });
});

describe('displaying', () => {
  test('a queued photo displays and uploads after the documents directory has moved', async () => {
    await app.setOnline(false);
    const photo = (await app.submitRecord({}, 1)).values.photos[0]!;
    app.adapters.files.documentsDirectory = '/B/Documents';
    await app.restart();

    expect(await app.services.photos.getImageSource(photo, 'full')).toEqual({
      uri: `file:///B/Documents/photos/${photo.id}.jpg`,
    });
    await app.setOnline(true);
    expect(app.serverLogbook.getRecords()).toMatchObject([
      {photoIds: [photo.id]},
    ]);
  });

  test('a submitted photo comes from the server, with the access token', async () => {
    const photo = (await app.submitRecord({}, 1)).values.photos[0]!;
    const [accessToken] = app.server.accessTokens.keys();

    expect(
      await app.services.photos.getImageSource(photo, 'thumbnail'),
    ).toEqual({
      uri: `https://api.test/photos/${photo.id}?size=thumbnail`,
      headers: {Authorization: `Bearer ${accessToken}`},
    });
  });
});

describe('cleaning up', () => {
  test('keeps an uploaded file until its record is acknowledged', async () => {
    const releaseRecord = app.network.holdRequests('POST /records');
    await app.submitRecord({}, 1);
    expect(app.adapters.files.relativePaths.size).toBe(1);

    releaseRecord();
    await flushPromises();

    expect(app.adapters.files.relativePaths.size).toBe(0);
  });

  test('deletes the files of a discarded form at the next launch', async () => {
    const {id} = await app.takePhotos(buildRecordForm(), 2);
    await app.services.forms.discardRecoveryCopy(id);

    await app.restart();

    expect(app.adapters.files.relativePaths.size).toBe(0);
  });

  test('keeps the files of a signed-out account’s drafts and recovery copies', async () => {
    await app.services.forms.saveDraft(
      await app.takePhotos(buildRecordForm(), 1),
    );
    await app.services.forms.saveRecoveryCopy(
      await app.takePhotos(buildRecordForm(), 1),
    );
    await app.signOut();

    await app.restart();

    expect(app.adapters.files.relativePaths.size).toBe(2);
  });
});
