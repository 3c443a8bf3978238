import type {Phone} from './phone';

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
