import {test as baseTest, expect} from '@playwright/test';

import {ApiClient, createAccount} from '../../dev/account';
import type {Account, AccountOptions} from '../../dev/account';
import {seedSampleData} from '../../dev/sample-data';
import {fetchMail} from '../../dev/stack/mail-inbox';
import type {MailMessage} from '../../dev/stack/mail-inbox';
import type {StackInfo} from '../../dev/stack/stack-info';
import {createPhone} from './phone';
import type {Phone, PhoneOptions} from './phone';

export interface HarnessOptions {
  defaultPhoneOptions: PhoneOptions;
}

interface OpenPhoneOptions extends PhoneOptions {
  /** Signs in through the UI. Without it, the phone continues signed out. */
  account?: {login: string};
  /** Stops at the first launch's Sign in screen. */
  shouldStayOnSignIn?: boolean;
}

interface Fixtures {
  stack: StackInfo;
  anonymousApi: ApiClient;
  /** A new user who has completed Profile setup, with a client for the API. */
  createAccount(options?: AccountOptions): Promise<Account>;
  /** A fresh install, showing Home. */
  openPhone(options?: OpenPhoneOptions): Promise<Phone>;
  /** Adds the test logins and records of `npm run dev`, once per run. */
  seedSampleData(): Promise<void>;
  /** Waits for a message to `recipient`, and returns all of them, newest first. */
  waitForMail(recipient: string): Promise<MailMessage[]>;
}

export const test = baseTest.extend<HarnessOptions & Fixtures>({
  defaultPhoneOptions: [{}, {option: true}],

  stack: ({}, provide) => provide(JSON.parse(process.env.E2E_STACK!)),

  anonymousApi: ({stack}, provide) => provide(new ApiClient(stack.apiUrl)),

  createAccount: ({stack}, provide) =>
    provide(options => createAccount(stack, options)),

  seedSampleData: ({stack}, provide) => provide(() => seedSampleData(stack)),

  waitForMail: ({stack}, provide) =>
    provide(async recipient => {
      await expect
        .poll(
          () => fetchMail(stack.inboxUrl, recipient),
          `mail to ${recipient}`,
        )
        .not.toEqual([]);
      return fetchMail(stack.inboxUrl, recipient);
    }),

  async openPhone({browser, defaultPhoneOptions}, provide) {
    const phones: Phone[] = [];
    await provide(async ({account, shouldStayOnSignIn, ...options} = {}) => {
      const phone = await createPhone(browser, process.env.E2E_PREVIEW_URL!, {
        ...defaultPhoneOptions,
        ...options,
      });
      phones.push(phone);
      await phone.restartApp();
      if (account !== undefined) {
        await phone.signIn(account.login);
      } else if (!shouldStayOnSignIn) {
        await phone.tapButton(phone.t('onboarding.continueSignedOut'));
      }
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(
      phones.flatMap(phone => phone.pageErrors),
      'uncaught errors in the app',
    ).toEqual([]);
  },
});
