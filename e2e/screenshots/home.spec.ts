import {PROJECT_IDS} from '../../models/catalog';
import {captureScreen, test} from '../support';

test('loading and offline', async ({createAccount, openPhone}) => {
  const phone = await openPhone({account: await createAccount()});
  await phone.page.route(/\/api\/community/, () => {});
  await phone.restartApp();
  await captureScreen(phone, 'home-loading');

  await phone.goOffline();
  await phone.restartApp();
  await captureScreen(phone, 'home-offline');
});

test('projects', async ({createAccount, openPhone}) => {
  const phone = await openPhone({account: await createAccount()});
  const {t} = phone;
  await captureScreen(phone, 'home-new-user');
  await phone.tapButton(t('home.recordFind'));
  await phone.getText(t('projects.pickerTitle')).waitFor();
  await captureScreen(phone, 'project-picker');
  for (const projectId of PROJECT_IDS) {
    await phone.tapButton(t('common.back'));
    await phone.tapButton(t(`projects.${projectId}.shortName`));
    await captureScreen(phone, `project-${projectId}`);
  }
});
