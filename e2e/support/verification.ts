import {randomUUID} from 'node:crypto';

import type {Account} from '../../dev/account';
import type {ApiSchemas, FindRecord} from '../../models/api-types';
import type {Phone} from './phone';

/** From Home. Tests share one queue, so each filters it by a species that no other test records. */
export async function openQueue(phone: Phone, speciesName?: string) {
  await phone.tapButton(new RegExp(`^${phone.t('verification.title')}`));
  if (speciesName !== undefined) {
    await phone.tapButton(phone.t('verification.queue.allSpecies'));
    await phone.page
      .getByRole('radio', {name: new RegExp(`^${speciesName}`)})
      .click();
    await phone.page.getByRole('heading', {name: speciesName}).waitFor();
  }
}

export async function editCount(
  recorder: Account,
  record: FindRecord,
  count: number,
) {
  await recorder.requestJson('PUT', `/records/${record.id}`, {
    ...record,
    count,
    mutationId: randomUUID(),
  });
}

export async function reportAbuse(
  reporter: Account,
  {id}: FindRecord,
  reason: ApiSchemas['AbuseReason'],
) {
  await reporter.requestJson('POST', `/community/reports/${id}/abuse-reports`, {
    reason,
  });
}
