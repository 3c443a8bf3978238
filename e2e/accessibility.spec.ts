import {PROJECT_IDS} from '../models/catalog';
import {LANGUAGES} from '../models/settings';
import {
  auditScreen,
  expect,
  generateIsolatedPosition,
  generatePhoto,
  test,
} from './support';
import {findScreenProblems} from './support/audit';
import {answerKey} from './support/egg-case-key';
import {getLogbookRow} from './support/logbook';
import {openRecordForm} from './support/record-form';
import {openQueue} from './support/verification';

const SMALL_VIEWPORT = {width: 320, height: 568};
const LONGEST_ALIAS = 'Wandering Strandline Rockpools';

test('the audit reports each kind of problem', async ({page}) => {
  await page.setContent(`<div id="root">
    <div tabindex="0" style="height: 48px">No role</div>
    <button style="width: 48px; height: 48px"></button>
    <button style="width: 60px; height: 40px">Low</button>
    <p style="width: 20px; overflow: hidden">Clipped</p>
    <p style="width: 20px; background: white">Overflowing</p>
    <p style="width: 20px; overflow-wrap: break-word">Broken</p>
    <input aria-label="Name" placeholder="A long placeholder" style="width: 48px; height: 48px">
  </div>`);

  expect(await findScreenProblems(page)).toEqual([
    'Clipped or overflowing text: "Clipped"',
    'Clipped or overflowing text: "Overflowing"',
    'Word broken across lines: "Broken"',
    'Clipped placeholder: "A long placeholder"',
    'Control without a role: "No role"',
    expect.stringContaining('Control without a name'),
    'Control of 60 x 40 dp: "Low"',
  ]);
});

for (const locale of LANGUAGES) {
  test(`Home and the tab bar fit 320 dp in "${locale}"`, async ({
    openPhone,
  }) => {
    const phone = await openPhone({locale, viewport: SMALL_VIEWPORT});

    await auditScreen(phone, 'Home');
  });
}

for (const fontScale of [1, 2]) {
  test.describe(`in German at 320 dp and ${fontScale * 100}% text`, () => {
    test.use({
      defaultPhoneOptions: {locale: 'de', fontScale, viewport: SMALL_VIEWPORT},
    });

    test('the signed-out screens pass the audit', async ({openPhone}) => {
      const phone = await openPhone({shouldStayOnSignIn: true});
      const {t} = phone;
      await auditScreen(phone, 'Sign in');
      await phone.tapButton(t('onboarding.continueSignedOut'));
      for (const tabName of ['home', 'logbook', 'cards', 'identify'] as const) {
        await phone.openTab(tabName);
        await auditScreen(phone, tabName);
      }
      await answerKey(phone, [
        t('identify.options.shape.rectangular.label'),
        t('identify.options.horns.medium_subequal.label'),
        t('identify.options.keels.absent.label'),
      ]);
      await auditScreen(phone, 'Length question');
      await answerKey(phone, [/6–8/]);
      await auditScreen(phone, 'Key result');
      await phone.tapButton(t('speciesGuide.title'));
      await auditScreen(phone, 'Species guide');
    });

    test('the five forms pass the audit', async ({
      createAccount,
      openPhone,
    }) => {
      const phone = await openPhone({account: await createAccount()});
      for (const projectId of PROJECT_IDS) {
        await phone.restartApp();
        await openRecordForm(phone, projectId);
        await auditScreen(phone, `${projectId} form`);
      }
    });

    test('a report passes the audit in Community and in the verification queue', async ({
      createAccount,
      openPhone,
    }) => {
      const position = generateIsolatedPosition();
      const author = await createAccount({
        alias: LONGEST_ALIAS,
        showAlias: true,
      });
      await author.createRecord({
        projectId: 'sighting',
        speciesId: 'greenland-shark',
        photos: [await generatePhoto()],
        ...position,
      });
      const phone = await openPhone({
        account: await createAccount({role: 'verifier'}),
        position,
      });
      const {t} = phone;

      await phone.openTab('community');
      await auditScreen(phone, 'Community map');
      await phone.tapButton(t('community.list'));
      await phone.scrollToText(LONGEST_ALIAS);
      await auditScreen(phone, 'Community list');
      await phone.getText(LONGEST_ALIAS).click();
      await auditScreen(phone, 'Community report');
      await phone.restartApp();
      await openQueue(phone, t('speciesNames.greenland-shark'));
      await auditScreen(phone, 'Verification queue');
    });

    test('a 30-character alias wraps in Profile', async ({
      createAccount,
      openPhone,
    }) => {
      const account = await createAccount({alias: LONGEST_ALIAS});
      const phone = await openPhone({account});

      await phone.tapButton(phone.t('common.profile'));

      await expect(phone.getText(LONGEST_ALIAS)).toBeInViewport({ratio: 1});
      await auditScreen(phone, 'Profile');
    });

    test('a 200-character rejection reason wraps, and the record’s actions stay reachable', async ({
      createAccount,
      openPhone,
    }) => {
      const reason = ''.padEnd(200, 'Die Nadel liegt nicht am Strand. ');
      const account = await createAccount();
      const record = await account.createRecord({speciesId: 'thornback-ray'});
      await (
        await createAccount({role: 'verifier'})
      ).rejectRecord(record, reason);
      const phone = await openPhone({account});
      const {t} = phone;

      await phone.openTab('logbook');
      await phone.scrollToText(t('logbook.reason', {reason}));
      await auditScreen(phone, 'Logbook');
      await getLogbookRow(phone, t('speciesNames.thornback-ray')).click();
      await auditScreen(phone, 'Record detail');
      await phone.tapButton(t('logbook.actions.copyAsDraft'));

      await expect(phone.getText(t('recordForm.titles.eggcase'))).toBeVisible();
    });
  });
}
