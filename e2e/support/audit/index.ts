import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';

import {MIN_TARGET_SIZE} from '../../../stylesheets/layout';
import {CURRENT_SCREEN_SELECTOR} from '../phone';
import type {Phone} from '../phone';
import {findControlProblems} from './control-problems';
import {findTextProblems} from './text-problems';

/** react-native-web gives every pressable view a tab index. */
const CONTROL_SELECTOR =
  ':is([tabindex="0"], button, input, select, textarea, [role=slider])';
/** The preview's map and gallery take the focus for arrow keys, which a phone does not have. */
const NOT_STAND_IN_SELECTOR = ':not(.leaflet-container, .gallery)';
/** A map pans, so its markers may lie across its edge. */
const OUTSIDE_MAP_SELECTOR = ':not(.leaflet-container *)';

/** The topmost modal, or the whole app when none is open. */
function getActiveLayer(page: Page): Locator {
  return page.locator('#root, [aria-modal=true]:visible').last();
}

export async function findScreenProblems(page: Page) {
  const layer = getActiveLayer(page);
  const problems = await Promise.all([
    layer
      .locator(OUTSIDE_MAP_SELECTOR + CURRENT_SCREEN_SELECTOR)
      .evaluateAll(findTextProblems),
    layer
      .locator(
        CONTROL_SELECTOR + NOT_STAND_IN_SELECTOR + CURRENT_SCREEN_SELECTOR,
      )
      .evaluateAll(findControlProblems, MIN_TARGET_SIZE),
  ]);
  return [...new Set(problems.flat())];
}

/** Fails the test, without stopping it, on unreadable text or an inaccessible control. */
export async function auditScreen(phone: Phone, name: string) {
  await phone.waitUntilSettled();
  expect
    .soft(await findScreenProblems(phone.page), `audit of ${name}`)
    .toEqual([]);
}
