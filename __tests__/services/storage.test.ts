import {z} from 'zod';

import {
  decodeDocument,
  defineFormat,
  encodeDocument,
} from '../../services/storage/stored-document';
import {
  selectLoadStatus,
  selectUnlockedCards,
  selectUnreadableCount,
} from '../../store/logbook-selectors';
import {selectSessionStatus} from '../../store/selectors';
import {buildRecordForm, buildRecordInput} from '../support/fixtures';
import {startSignedInApp} from '../support/test-app';
import type {TestApp} from '../support/test-app';

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInApp();
});

function replaceStoredText(id: string, replaceText: (text: string) => string) {
  const {items} = app.adapters.storage;
  const [key, text] = [...items].find(([candidateKey]) =>
    candidateKey.endsWith(`entry/${id}`),
  )!;
  items.set(key, replaceText(text));
  return items.get(key);
}

test('2,000 records with long notes all load after a restart', async () => {
  Array.from({length: 2000}, () =>
    app.serverLogbook.createEntry(buildRecordInput({notes: 'n'.repeat(1000)})),
  );
  await app.synchronize();
  await app.setOnline(false);

  await app.restart();

  expect(app.getItems()).toHaveLength(2000);
});

test('a failed write rejects, changes nothing, and can be repeated', async () => {
  const form = buildRecordForm();
  app.adapters.storage.shouldFailWrite = () => true;
  await expect(app.services.forms.submitForm(form)).rejects.toThrow('full');
  expect(app.getItems()).toEqual([]);
  app.adapters.storage.shouldFailWrite = () => false;

  await app.services.forms.submitForm(form);

  expect(app.getItems()).toHaveLength(1);
});

test('a draft too large to be read back is refused', async () => {
  const form = buildRecordForm({notes: 'n'.repeat(3_000_000)});

  await expect(app.services.forms.saveDraft(form)).rejects.toThrow('exceeds');
});

test.each<[string, (text: string) => string]>([
  ['truncated', text => text.slice(0, -5)],
  ['structurally invalid', text => text.replace('"count":"1"', '"count":null')],
  [
    'from a newer app',
    text => text.replace('"formatVersion":1', '"formatVersion":99'),
  ],
  ['too large to read', text => text + ' '.repeat(3_000_000)],
])(
  'an entry that is %s is kept with its photo and reported, and the others load',
  async (_name, replaceText) => {
    await app.setOnline(false);
    const unreadableText = replaceStoredText(
      (await app.submitRecord({}, 1)).id,
      replaceText,
    );
    const {id} = await app.submitRecord();

    await app.restart();

    expect(app.getItems()).toMatchObject([{id}]);
    expect(selectUnreadableCount(app.state)).toBe(1);
    await app.signOut();
    expect([...app.adapters.storage.items.values()]).toContain(unreadableText);
    expect(app.adapters.files.relativePaths.size).toBe(1);
  },
);

test('the server’s copy restores an unreadable entry without destroying its text', async () => {
  const {id} = await app.submitRecord();
  const unreadableText = replaceStoredText(id, text => text.slice(0, -5));

  await app.restart();

  expect(app.getItem(id)?.badge).toBe('submitted');
  expect([...app.adapters.storage.items.values()]).toContain(unreadableText);
});

test('the session, the cards and submitting do not wait for the logbook', async () => {
  await app.submitRecord();
  jest
    .spyOn(app.adapters.storage, 'getAllKeys')
    .mockReturnValue(new Promise(() => {}));
  await app.restart();

  const {id} = await app.submitRecord();

  expect(selectLoadStatus(app.state)).toBe('loading');
  expect(selectSessionStatus(app.state)).toBe('signed_in');
  expect(selectUnlockedCards(app.state)).toHaveLength(1);
  expect(app.getItem(id)?.badge).toBe('submitted');
});

test('a failed load is reported and repeated on request', async () => {
  await app.services.forms.saveDraft(buildRecordForm());
  const getAllKeys = jest
    .spyOn(app.adapters.storage, 'getAllKeys')
    .mockRejectedValue(new Error('Locked'));
  await app.restart();
  expect(selectLoadStatus(app.state)).toBe('failed');
  getAllKeys.mockRestore();

  await app.synchronize();

  expect(app.getItems()).toHaveLength(1);
});

test('a document passes through only the upgrade steps after its version', () => {
  const steps = [
    (data: unknown) => `${data} v2`,
    (data: unknown) => `${data} v3`,
  ];
  const text = encodeDocument(
    defineFormat<string>(z.string(), steps.slice(0, 1)),
    'stored',
  );

  expect(decodeDocument(defineFormat<string>(z.string(), steps), text)).toBe(
    'stored v3',
  );
});
