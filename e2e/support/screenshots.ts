import path from 'node:path';

import {SCREENSHOT_DIRECTORY} from '../../dev/paths';
import {DEFAULT_VIEWPORT} from './phone';
import type {Phone, PhoneOptions} from './phone';

/** Heights of real phones, by width. */
const VIEWPORT_HEIGHTS: Record<number, number> = {320: 568, 360: 740, 375: 667};
/** The app animates from JavaScript, so an unchanged DOM means that its animations have ended. */
const SETTLE_INTERVAL_MS = 150;
/** The loading shimmer never ends. */
const MAX_SETTLE_ATTEMPT_COUNT = 12;

const {SCREENSHOT_LANGUAGE, SCREENSHOT_WIDTH, SCREENSHOT_TEXT_SCALE} =
  process.env;
const width = Number(SCREENSHOT_WIDTH || DEFAULT_VIEWPORT.width);
const variantParts = [
  SCREENSHOT_LANGUAGE,
  SCREENSHOT_WIDTH,
  SCREENSHOT_TEXT_SCALE && `x${SCREENSHOT_TEXT_SCALE}`,
].filter(Boolean);

export const screenshotPhoneOptions: PhoneOptions = {
  deviceScaleFactor: 2,
  fontScale: Number(SCREENSHOT_TEXT_SCALE || 1),
  locale: SCREENSHOT_LANGUAGE || undefined,
  viewport: {width, height: VIEWPORT_HEIGHTS[width] ?? DEFAULT_VIEWPORT.height},
};

async function waitUntilSettled({page}: Phone) {
  let previousHtml = await page.content();
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const html = await page.content();
    if (html === previousHtml) {
      break;
    }
    previousHtml = html;
  }
  await page.waitForFunction(
    () =>
      document.querySelector('[data-loading=true]') === null &&
      [...document.images].every(image => image.complete),
  );
}

/** Saves the current state as `<name>[.<variant>].light.png` and `….dark.png`. */
export async function captureScreen(phone: Phone, name: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await phone.page.emulateMedia({colorScheme});
    await waitUntilSettled(phone);
    const fileName = [name, ...variantParts, colorScheme, 'png'].join('.');
    await phone.page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, fileName),
      animations: 'disabled',
    });
  }
  await phone.page.emulateMedia({colorScheme: 'light'});
}
