import {captureScreen, expect, test} from '../support';

test('sign-in', async ({openPhone}) => {
  const phone = await openPhone({shouldStayOnSignIn: true});
  await captureScreen(phone, 'sign-in');
  await phone.tapButton(phone.t('onboarding.continueSignedOut'));
  await phone.goOffline();
  await phone.tapButton(phone.t('home.recordFind'));
  await expect(phone.getButton(phone.t('onboarding.saveDraft'))).toBeVisible();
  await captureScreen(phone, 'sign-in-offline');
});

test('profile setup', async ({openPhone}) => {
  const phone = await openPhone({shouldStayOnSignIn: true});
  await phone.signIn();
  await expect(phone.getText(phone.t('onboarding.setup.title'))).toBeVisible();
  await captureScreen(phone, 'profile-setup');
  await phone.getField(phone.t('onboarding.fields.contactEmail')).fill('sam@');
  await phone.tapButton(phone.t('onboarding.setup.submit'));
  await captureScreen(phone, 'profile-setup-errors');
  await phone.tapButton(phone.t('legal.terms.title'));
  await captureScreen(phone, 'legal-terms');
  await phone.tapButton(phone.t('common.back'));
  await phone.tapButton(phone.t('legal.privacy.title'));
  await captureScreen(phone, 'legal-privacy');
});
