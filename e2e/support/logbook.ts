import type {Account} from '../../dev/account';
import {POSITIONS} from '../../dev/positions';
import type {Phone} from './phone';

/** Submits a survey through the API, and returns its id. */
export async function createSurvey(account: Account) {
  const id = crypto.randomUUID();
  await account.requestJson('POST', '/surveys', {
    id,
    observedAt: new Date().toISOString(),
    ...POSITIONS.cornwall,
    durationMinutes: 45,
    searcherCount: 2,
    foundNothing: false,
    notes: '',
  });
  return id;
}

export function getLogbookRow(phone: Phone, title: string) {
  return phone.page.getByRole('button', {name: title});
}

export async function openLogbookEntry(phone: Phone, title: string) {
  await phone.openTab('logbook');
  await getLogbookRow(phone, title).click();
}

/** From Record detail, submits an edit of the notes and returns there. */
export async function editNotes(phone: Phone, notes: string) {
  await phone.tapButton(phone.t('logbook.actions.editRecord'));
  await phone.getField(phone.t('records.fields.notes')).fill(notes);
  await phone.tapButton(phone.t('recordForm.submit'));
  await phone.getButton(phone.t('common.delete')).waitFor();
}
