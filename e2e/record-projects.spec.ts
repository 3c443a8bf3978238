import {readdir} from 'node:fs/promises';

import {queryDatabase} from '../dev/stack/database';
import type {RecordDetails} from '../models/api-types';
import type {ProjectId} from '../models/catalog';
import {POSITIONS, expect, test} from './support';
import {getLogbookRow} from './support/logbook';
import {openRecordForm} from './support/record-form';

/** Each answer group maps a field's label to what the user enters. */
interface ProjectCase {
  projectId: ProjectId;
  speciesId: string;
  segments?: Record<string, string>;
  lists?: Record<string, string>;
  numbers?: Record<string, string>;
  expectedDetails: RecordDetails;
}

const PROJECT_CASES: ProjectCase[] = [
  {
    projectId: 'eggcase',
    speciesId: 'thornback-ray',
    segments: {'Hatched?': 'Unhatched', Inside: 'Embryo', Found: 'Underwater'},
    expectedDetails: {
      hatchState: 'unhatched',
      contents: 'embryo',
      setting: 'underwater',
    },
  },
  {
    projectId: 'sighting',
    speciesId: 'thornback-ray',
    lists: {Behaviour: 'resting'},
    numbers: {Wingspan: '63'},
    expectedDetails: {lengthCm: 63, behaviour: 'resting'},
  },
  {
    projectId: 'basking',
    speciesId: 'basking-shark',
    lists: {'Direction of travel': 'north_east'},
    numbers: {'Largest group': '2', 'Distance offshore': '1 250'},
    expectedDetails: {
      groupSize: 2,
      direction: 'north_east',
      distanceOffshoreM: 1250,
    },
  },
  {
    projectId: 'angling',
    speciesId: 'blue-shark',
    segments: {'Released?': 'No'},
    lists: {Method: 'kayak'},
    numbers: {Length: '183', Weight: '31,5'},
    expectedDetails: {
      method: 'kayak',
      released: false,
      lengthCm: 183,
      weightKg: 31.5,
    },
  },
  {
    projectId: 'entanglement',
    speciesId: 'blue-shark',
    segments: {'Alive or dead': 'Alive'},
    lists: {'Caught in': 'strap', 'Body part': 'gills'},
    expectedDetails: {material: 'strap', condition: 'alive', bodyPart: 'gills'},
  },
];

for (const {
  projectId,
  speciesId,
  segments = {},
  lists = {},
  numbers = {},
  expectedDetails,
} of PROJECT_CASES) {
  test(`every field of the ${projectId} form reaches the server`, async ({
    createAccount,
    openPhone,
  }) => {
    const account = await createAccount();
    const phone = await openPhone({account});
    const form = await openRecordForm(phone, projectId);

    await form.chooseSpecies(speciesId);
    await form.chooseSegment('How sure', 'Probable');
    await form.enterCount(3);
    for (const [label, answer] of Object.entries(segments)) {
      await form.chooseSegment(label, answer);
    }
    for (const [label, choice] of Object.entries(lists)) {
      await form.chooseFromList(label, choice);
    }
    for (const [label, text] of Object.entries(numbers)) {
      await phone.getField(label).fill(text);
    }
    await form.enterNotes('Calm sea, <b>good</b> light 🦈');
    await form.submit();

    await expect(phone.getText('Record submitted')).toBeVisible();
    const records = await account.listRecords();
    expect(records).toMatchObject([
      {
        ...POSITIONS.cornwall,
        projectId,
        speciesId,
        speciesConfidence: 'probable',
        count: 3,
        accuracyM: 8,
        notes: 'Calm sea, <b>good</b> light 🦈',
      },
    ]);
    expect(records[0]?.details).toEqual(expectedDetails);
  });
}

test('library photos reach the object store after the location is confirmed', async ({
  createAccount,
  openPhone,
  stack,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  const form = await openRecordForm(phone, 'eggcase');

  await phone.attachPhotos(phone.getButton('Library'), 2);
  await form.submit();
  await phone.tapButton('Yes, submit');

  await expect(phone.getText('Record submitted')).toBeVisible();
  const photoIds = (await account.listRecords()).flatMap(
    record => record.photoIds,
  );
  const storedPaths = await readdir(stack.storageDirectory, {recursive: true});
  expect(photoIds).toHaveLength(2);
  for (const photoId of photoIds) {
    const [photo] = await queryDatabase<{storage_key: string}>(
      stack.databaseUrl,
      'SELECT storage_key FROM photos WHERE id = $1',
      [photoId],
    );
    expect(storedPaths).toContainEqual(
      expect.stringContaining(photo!.storage_key),
    );
    const response = await account.sendRequest(
      'GET',
      `/photos/${photoId}?size=full`,
    );
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  }
});

test('in Portuguese, a weight of 12,5 is stored as 12.5 after saving and reopening', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account, locale: 'pt-PT'});
  const weightField = phone.getField(phone.t('records.details.weightKg'));
  const form = await openRecordForm(phone, 'angling');
  await weightField.fill('12,5');
  await form.saveDraft();

  await getLogbookRow(phone, phone.t('records.unidentified')).click();
  await phone.tapButton(phone.t('logbook.actions.editDraft'));
  await expect(weightField).toHaveValue('12,5');
  await form.submit();

  await expect
    .poll(() => account.listRecords())
    .toMatchObject([{details: {weightKg: 12.5}}]);
});
