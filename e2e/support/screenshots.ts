import path from 'node:path';

import {SCREENSHOT_DIRECTORY} from '../../dev/paths';
import {auditScreen} from './audit';
import {DEFAULT_VIEWPORT} from './phone';
import type {Phone, PhoneOptions} from './phone';

/** Heights of real phones, by width. */
const VIEWPORT_HEIGHTS: Record<number, number> = {320: 568, 360: 740, 375: 667};

const {
  SCREENSHOT_LANGUAGE,
  SCREENSHOT_PIXEL_RATIO,
  SCREENSHOT_TEXT_SCALE,
  SCREENSHOT_THEME,
  SCREENSHOT_WIDTH,
} = process.env;
const width = Number(SCREENSHOT_WIDTH || DEFAULT_VIEWPORT.width);
const colorSchemes = (['light', 'dark'] as const).filter(
  colorScheme => !SCREENSHOT_THEME || colorScheme === SCREENSHOT_THEME,
);
const variantParts = [
  SCREENSHOT_LANGUAGE,
  SCREENSHOT_WIDTH,
  SCREENSHOT_TEXT_SCALE && `x${SCREENSHOT_TEXT_SCALE}`,
].filter(Boolean);

if (colorSchemes.length === 0) {
  throw new Error(
    `SCREENSHOT_THEME must be "light" or "dark", not "${SCREENSHOT_THEME}".`,
  );
}

export const screenshotPhoneOptions: PhoneOptions = {
  colorScheme: colorSchemes[0],
  deviceScaleFactor: Number(SCREENSHOT_PIXEL_RATIO || 2),
  fontScale: Number(SCREENSHOT_TEXT_SCALE || 1),
  locale: SCREENSHOT_LANGUAGE || undefined,
  viewport: {width, height: VIEWPORT_HEIGHTS[width] ?? DEFAULT_VIEWPORT.height},
};

/** Audits the current state, and saves it as `<name>[.<variant>].<theme>.png`. */
export async function captureScreen(phone: Phone, name: string) {
  await auditScreen(phone, name);
  for (const [index, colorScheme] of colorSchemes.entries()) {
    if (index > 0) {
      await phone.page.emulateMedia({colorScheme});
      await phone.waitUntilSettled();
    }
    const fileName = [name, ...variantParts, colorScheme, 'png'].join('.');
    await phone.page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, fileName),
      animations: 'disabled',
    });
  }
  await phone.page.emulateMedia({colorScheme: colorSchemes[0]});
}
