import type {Phone} from './phone';

/** Answers one question per label. */
export async function answerKey(
  phone: Phone,
  optionLabels: (string | RegExp)[],
) {
  for (const name of optionLabels) {
    await phone.page.getByRole('radio', {name, exact: true}).click();
    await phone.tapButton(phone.t('identify.next'));
  }
}
