import type {Account, RecordOptions} from '../../dev/account';
import type {ApiSchemas} from '../../models/api-types';
import {COMMON_REJECT_REASONS} from '../../models/reject-reasons';
import {captureScreen, expect, generatePhoto, test} from '../support';
import type {Phone} from '../support';
import {editCount, openQueue, reportAbuse} from '../support/verification';

async function createPhotographedRecord(
  recorder: Account,
  photoCount: number,
  options: RecordOptions,
) {
  const photos = await Promise.all(
    Array.from({length: photoCount}, (_, seed) =>
      generatePhoto({speciesId: options.speciesId, seed}),
    ),
  );
  return recorder.createRecord({
    lat: 52.4141,
    lng: -4.0895,
    accuracyM: 12,
    photos,
    ...options,
  });
}

/** Leaves other specs' records out of this phone's queue. */
async function restrictQueue({page}: Phone, {user}: Account) {
  await page.route('**/api/verification/queue*', async route => {
    const response = await route.fetch({
      url: route
        .request()
        .url()
        .replace(/limit=\d+/, 'limit=200'),
    });
    const {records}: ApiSchemas['QueuePage'] = await response.json();
    await route.fulfill({
      json: {
        records: records.filter(
          ({recorder}) => recorder?.contactEmail === user.contactEmail,
        ),
        nextCursor: null,
      },
    });
  });
}

async function captureWhenEnabled(
  phone: Phone,
  buttonName: string,
  name: string,
) {
  await expect(phone.getButton(buttonName).first()).toBeEnabled();
  await captureScreen(phone, name);
}

test('queue, grid and recent decisions', async ({createAccount, openPhone}) => {
  const recorder = await createAccount({alias: 'beachcomber'});
  const record = await createPhotographedRecord(recorder, 3, {
    speciesId: 'spotted-ray',
    speciesConfidence: 'probable',
    count: 4,
    details: {hatchState: 'hatched', setting: 'stranded'},
    notes: 'Along the high-tide line after the storm.',
  });
  for (const [index, speciesId] of [
    'smallspotted-catshark',
    'thornback-ray',
    'nursehound',
    'blonde-ray',
  ].entries()) {
    await createPhotographedRecord(recorder, 1, {
      speciesId,
      count: 7 - index * 2,
    });
  }
  await createPhotographedRecord(recorder, 0, {
    projectId: 'sighting',
    speciesId: 'port-jackson-shark',
    accuracyM: 450,
    details: {lengthCm: 400, behaviour: 'swimming'},
  });
  const verifier = await createAccount({role: 'verifier'});
  await verifier.verifyRecord(
    await createPhotographedRecord(recorder, 1, {speciesId: 'undulate-ray'}),
  );
  await verifier.rejectRecord(
    await createPhotographedRecord(recorder, 0, {}),
    COMMON_REJECT_REASONS[1]!,
  );
  const phone = await openPhone({account: verifier});
  const {page, t} = phone;
  await restrictQueue(phone, recorder);

  await phone.getText(t('verification.title')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'verification-link');
  await openQueue(phone);
  await captureWhenEnabled(
    phone,
    t('verification.actions.verify'),
    'verification-queue',
  );
  await phone
    .getText(t('records.fields.notes'))
    .evaluate(label => label.scrollIntoView());
  await captureScreen(phone, 'verification-queue-details');

  await phone.tapButton(t('verification.record.openMap'));
  await captureScreen(phone, 'verification-position');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('verification.actions.reject'));
  await captureScreen(phone, 'verification-reject');
  await phone.tapButton(t('common.close'));

  await phone.tapButton(t('verification.batch.title'));
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(0).click();
  await captureScreen(phone, 'verification-batch');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('verification.decisions.title'));
  await captureWhenEnabled(
    phone,
    t('verification.decisions.undo'),
    'verification-decisions',
  );
  await phone.getText(t('speciesNames.undulate-ray')).click();
  await captureScreen(phone, 'verification-record');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.back'));

  await editCount(recorder, record, 5);
  await phone
    .getButton(t('verification.conflict.showChanges'))
    .scrollIntoViewIfNeeded();
  await captureWhenEnabled(
    phone,
    t('verification.conflict.showChanges'),
    'verification-conflict',
  );

  await page
    .getByRole('radio', {name: t('projects.sighting.shortName')})
    .click();
  await captureWhenEnabled(
    phone,
    t('verification.actions.verify'),
    'verification-warnings',
  );
  await phone.goOffline();
  await phone.tapButton(t('verification.actions.verify'));
  await captureWhenEnabled(
    phone,
    t('verification.actions.verify'),
    'verification-failed',
  );
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('moderation', async ({createAccount, openPhone}) => {
  const recorder = await createAccount({alias: 'loudmouth', showAlias: true});
  const record = await createPhotographedRecord(recorder, 1, {
    speciesId: 'thornback-ray',
  });
  await reportAbuse(await createAccount(), record, 'spam');
  await reportAbuse(await createAccount(), record, 'personal_information');
  const phone = await openPhone({
    account: await createAccount({role: 'verifier'}),
  });
  const {page, t} = phone;
  await restrictQueue(phone, recorder);

  await openQueue(phone);
  await captureWhenEnabled(
    phone,
    t('verification.actions.dismiss'),
    'verification-reported',
  );
  await phone.tapButton(t('verification.actions.remove'));
  await captureScreen(phone, 'verification-remove');
  await phone.tapButton(t('verification.moderation.remove.confirm'));
  await phone.getText(t('verification.moderation.removed')).waitFor();
  await phone.tapButton(t('verification.actions.suspend'));
  await phone.tapButton(t('verification.moderation.suspend.confirm'));
  await phone.tapButton(t('verification.restrictions.title'));
  await expect(
    phone.getButton(t('verification.restrictions.restore')),
  ).toHaveCount(2);
  await expect(page.getByRole('status')).toHaveCount(0);
  await captureWhenEnabled(
    phone,
    t('verification.restrictions.restore'),
    'verification-restrictions',
  );
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('empty, loading and offline states', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone({shouldStayOnSignIn: true});
  const {page, t} = phone;
  const emptyPage = {
    records: [],
    restrictions: [],
    groups: [],
    nextCursor: null,
  };
  await page.route(/api\/(verification\/(queue|counts)|moderation)/, route =>
    route.fulfill({json: emptyPage}),
  );
  await phone.signIn((await createAccount({role: 'verifier'})).login);

  await openQueue(phone);
  await phone.getText(t('verification.queue.emptyMessage')).waitFor();
  await captureScreen(phone, 'verification-empty');
  for (const list of ['decisions', 'restrictions'] as const) {
    await phone.tapButton(t(`verification.${list}.title`));
    await phone.getText(t(`verification.${list}.emptyTitle`)).waitFor();
    await captureScreen(phone, `verification-${list}-empty`);
    await phone.tapButton(t('common.back'));
  }

  await page.route('**/api/verification/queue?project=eggcase*', () => {});
  await page
    .getByRole('radio', {name: t('projects.eggcase.shortName')})
    .click();
  await captureScreen(phone, 'verification-loading');
  await phone.goOffline();
  await page
    .getByRole('radio', {name: t('projects.sighting.shortName')})
    .click();
  await captureWhenEnabled(phone, t('common.retry'), 'verification-offline');
});
