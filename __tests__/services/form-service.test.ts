import type {RecordForm} from '../../models/form-types';
import {selectUnfinishedForms} from '../../store/logbook-selectors';
import {buildRecordForm, changeValues} from '../support/fixtures';
import {flushPromises, startSignedInApp} from '../support/test-app';
import type {TestApp} from '../support/test-app';

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInApp();
});

describe('recovery copy', () => {
  test('restores the form when the camera restarts the app', async () => {
    const form = buildRecordForm({count: '7', notes: 'Under the wrack'});
    jest.spyOn(app.adapters.photoPicker, 'takePhoto').mockImplementation(() => {
      app.kill();
      return new Promise(() => {});
    });
    void app.services.forms.addPhotos(form, 'camera');
    await flushPromises();

    await app.start();

    expect(selectUnfinishedForms(app.state)).toEqual([
      {kind: 'record', id: form.id, projectId: 'eggcase'},
    ]);
    expect(app.openRecordForm(form.id)).toEqual(form);
  });

  test('keeps invalid text and is not a logbook entry', async () => {
    const form = buildRecordForm({count: '1,2,3'});
    await app.services.forms.saveRecoveryCopy(form);

    await app.restart();

    expect(app.openRecordForm(form.id).values.count).toBe('1,2,3');
    expect(app.getItems()).toEqual([]);
  });

  test('stores the last of many keystrokes without notifying the store', async () => {
    const form = buildRecordForm();
    await app.services.forms.saveRecoveryCopy(form);
    const stateBeforeTyping = app.state;

    await Promise.all(
      ['a', 'ab', 'abc'].map(notes =>
        app.services.forms.saveRecoveryCopy(changeValues(form, {notes})),
      ),
    );

    expect(app.state).toBe(stateBeforeTyping);
    await app.restart();
    expect(app.openRecordForm(form.id).values.notes).toBe('abc');
  });

  test('is not replaced by another form’s', async () => {
    await app.services.forms.saveRecoveryCopy(buildRecordForm());
    await app.restart();

    await app.services.forms.saveRecoveryCopy(buildRecordForm());

    expect(selectUnfinishedForms(app.state)).toHaveLength(2);
  });

  test('is not restored by a late save after Submit', async () => {
    const form = await app.submitRecord({}, 1);

    await app.services.forms.saveRecoveryCopy(form);

    expect(selectUnfinishedForms(app.state)).toEqual([]);
  });

  test('discarding it leaves the saved draft', async () => {
    const form = buildRecordForm({notes: 'Saved'});
    await app.services.forms.saveDraft(form);
    await app.services.forms.saveRecoveryCopy(
      changeValues(form, {notes: 'Unsaved'}),
    );

    await app.services.forms.discardRecoveryCopy(form.id);

    expect(app.openRecordForm(form.id)).toEqual(form);
  });
});

describe('saving', () => {
  test('a draft may be incomplete and invalid, and is never sent', async () => {
    const form = buildRecordForm({count: 'many', location: null});
    await app.services.forms.saveDraft(form);

    await app.restart();

    expect(app.getItem(form.id)).toMatchObject({
      badge: 'draft',
      count: null,
      lat: null,
    });
    expect(app.openRecordForm(form.id)).toEqual(form);
    expect(app.serverLogbook.getRecords()).toEqual([]);
  });

  test('an invalid form creates no record', async () => {
    await expect(app.submitRecord({count: '0'})).rejects.toThrow('count');

    expect(app.getItems()).toEqual([]);
  });

  test('a double tap on Submit sends one request', async () => {
    const form = buildRecordForm();

    await Promise.all([form, form].map(app.services.forms.submitForm));
    await flushPromises();

    expect(app.network.getRequests('POST /records')).toHaveLength(1);
  });

  test('a queued record is unaffected when the form’s values are mutated afterwards', async () => {
    await app.setOnline(false);
    const form = await app.submitRecord();

    form.values.details.contents = 'embryo';
    await app.setOnline(true);

    expect(app.serverLogbook.getRecords()[0]?.details).toEqual({});
  });
});

describe('a Browser', () => {
  beforeEach(() => app.signOut());

  test('submits to a draft, which only the next sign-in adopts', async () => {
    const form = await app.takePhotos(
      buildRecordForm({speciesId: 'thornback-ray'}),
      1,
    );
    expect(await app.services.forms.submitForm(form)).toBe('draft');
    await app.restart();

    await app.signIn('ben');

    expect(app.openRecordForm(form.id)).toEqual(form);
    expect(app.adapters.files.relativePaths.size).toBe(1);
    await app.signOut();
    expect(app.getItems()).toEqual([]);
  });

  test('keeps unsaved changes to a draft after signing in', async () => {
    const draft = buildRecordForm({notes: 'Saved'});
    const form = changeValues(draft, {notes: 'Unsaved'});
    await app.services.forms.saveDraft(draft);
    await app.services.forms.saveRecoveryCopy(form);

    await app.signIn();

    expect(app.openRecordForm(form.id)).toEqual(form);
  });

  test('can sign in with a form open and submit it', async () => {
    const form = await app.takePhotos(buildRecordForm(), 1);

    await app.services.auth.signIn();
    await app.services.forms.submitForm(form);
    await flushPromises();

    expect(app.getItem(form.id)?.badge).toBe('submitted');
    expect(selectUnfinishedForms(app.state)).toEqual([]);
  });
});

describe('a form that was open when the session expired', () => {
  let form: RecordForm;

  beforeEach(async () => {
    const initialForm = buildRecordForm({notes: 'Before expiry'});
    await app.services.forms.saveRecoveryCopy(initialForm);
    app.server.accessTokens.clear();
    app.server.refreshTokens.clear();
    await app.synchronize();
    form = await app.takePhotos(
      changeValues(initialForm, {notes: 'After expiry'}),
      1,
    );
  });

  test.each(['submitForm', 'saveRecoveryCopy'] as const)(
    'keeps the values given to %s after the next sign-in',
    async methodName => {
      await app.services.forms[methodName](form);

      await app.signIn();

      expect(app.openRecordForm(form.id)).toEqual(form);
    },
  );
});
