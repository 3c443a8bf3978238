import type {
  Browser,
  BrowserContextOptions,
  Locator,
  Page,
} from '@playwright/test';
import type {TFunction} from 'i18next';

import {generateLogin} from '../../dev/account';
import {SETTINGS_STORAGE_KEY} from '../../dev/preview/simulator/device-settings';
import type {DeviceSettings} from '../../dev/preview/simulator/device-settings';
import {generatePhoto} from '../../dev/sample-data/photos';
import {findSupportedLanguage} from '../../models/settings';
import {createI18n} from '../../translation';

export type PhoneOptions = Partial<DeviceSettings> &
  Pick<
    BrowserContextOptions,
    | 'colorScheme'
    | 'deviceScaleFactor'
    | 'locale'
    | 'reducedMotion'
    | 'timezoneId'
    | 'viewport'
  >;

export const DEFAULT_VIEWPORT = {width: 390, height: 844};
/** Excludes the screens that the navigator keeps mounted behind the current one. */
export const CURRENT_SCREEN_SELECTOR =
  ':not([aria-hidden=true] *, [inert] *):visible';

/** The app animates from JavaScript, so an unchanged DOM means that its animations have ended. */
const SETTLE_INTERVAL_MS = 150;
/** The loading shimmer never ends. */
const MAX_SETTLE_ATTEMPT_COUNT = 12;

/** One installation of the app, with its own storage, keychain and browser cookies. */
export class Phone {
  readonly pageErrors: string[] = [];

  constructor(
    readonly page: Page,
    /** Translates into the language of the phone's locale. */
    readonly t: TFunction,
  ) {
    page.on('pageerror', error =>
      this.pageErrors.push(error.stack ?? error.message),
    );
  }

  getText(text: string | RegExp) {
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(CURRENT_SCREEN_SELECTOR));
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getField(name: string | RegExp) {
    return this.page.getByRole('textbox', {name});
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async scrollToText(text: string) {
    await this.getText(text).evaluate(element =>
      element.scrollIntoView({block: 'center'}),
    );
  }

  async openTab(
    tabName: 'home' | 'identify' | 'community' | 'logbook' | 'cards',
  ) {
    await this.page
      .getByRole('tab', {name: this.t(`common.tabs.${tabName}`)})
      .click();
  }

  /** Waits for animations to end and for images to load. */
  async waitUntilSettled() {
    let previousHtml = await this.page.content();
    for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt += 1) {
      await this.page.waitForTimeout(SETTLE_INTERVAL_MS);
      const html = await this.page.content();
      if (html === previousHtml) {
        break;
      }
      previousHtml = html;
    }
    await this.page.waitForFunction(
      () =>
        document.querySelector('[data-loading=true]') === null &&
        [...document.images].every(image => image.complete),
    );
  }

  /** A cold start, which keeps stored data. Works offline. */
  async restartApp() {
    await this.page.goto('/');
    await this.page.getByRole('button').first().waitFor();
  }

  /** From the Sign in screen, completes the provider's page, by default as a new user. */
  async signIn(login = generateLogin()) {
    const signInLabel = this.t('onboarding.signIn');
    const [popup] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.tapButton(signInLabel),
    ]);
    await popup.getByLabel('Login').fill(login);
    await Promise.all([
      popup.waitForEvent('close'),
      // A click would race with the app closing the popup.
      popup.getByLabel('Login').evaluate((input: HTMLInputElement) => {
        setTimeout(() => input.form?.requestSubmit());
      }),
    ]);
    await this.getButton(signInLabel).waitFor({state: 'hidden'});
  }

  /** Taps `trigger`, which opens the camera or the library, and picks generated or given JPEGs. */
  async attachPhotos(trigger: Locator, photos: number | Buffer[] = 1) {
    const buffers = Array.isArray(photos)
      ? photos
      : await Promise.all(
          Array.from({length: photos}, (_, seed) => generatePhoto({seed})),
        );
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await fileChooser.setFiles(
      buffers.map((buffer, index) => ({
        name: `photo-${index}.jpg`,
        mimeType: 'image/jpeg',
        buffer,
      })),
    );
  }

  async updateSettings(changes: Partial<DeviceSettings>) {
    await this.page.evaluate(
      settings => window.updateDeviceSettings(settings),
      changes,
    );
  }

  async goOffline() {
    await this.updateSettings({isConnected: false});
  }

  async goOnline() {
    await this.updateSettings({isConnected: true});
  }
}

export async function createPhone(
  browser: Browser,
  previewUrl: string,
  {
    colorScheme = 'light',
    deviceScaleFactor = 1,
    locale = 'en-GB',
    reducedMotion = 'reduce',
    timezoneId = 'Europe/London',
    viewport = DEFAULT_VIEWPORT,
    ...settings
  }: PhoneOptions,
) {
  const localStorage = [
    {name: SETTINGS_STORAGE_KEY, value: JSON.stringify(settings)},
  ];
  const context = await browser.newContext({
    baseURL: previewUrl,
    colorScheme,
    deviceScaleFactor,
    locale,
    reducedMotion,
    timezoneId,
    viewport,
    storageState: {cookies: [], origins: [{origin: previewUrl, localStorage}]},
  });
  const {t} = createI18n(findSupportedLanguage([locale]), locale);
  return new Phone(await context.newPage(), t);
}
