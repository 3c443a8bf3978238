import type {ProjectId} from '../../models/catalog';
import type {Phone} from './phone';

/** The open record or survey form of one phone. Labels are given in the phone's language. */
export class RecordFormPage {
  constructor(private readonly phone: Phone) {}

  /** The button over the map preview, present once the form has a location. */
  get mapButton() {
    return this.phone.getButton(this.phone.t('recordForm.location.adjust'));
  }

  async chooseSpecies(speciesId: string) {
    const {page, t} = this.phone;
    const name = t(`speciesNames.${speciesId}`, {defaultValue: speciesId});
    await this.openSelector(t('records.fields.species'));
    const searchField = page.getByRole('searchbox');
    await searchField.fill(name);
    await page.getByRole('dialog').getByText(name, {exact: true}).click();
    await searchField.waitFor({state: 'hidden'});
  }

  /** Taps a field that opens a sheet or picker. */
  async openSelector(label: string) {
    await this.phone.tapButton(new RegExp(`^${label}: `));
  }

  async enterCount(count: number | string) {
    await this.phone
      .getField(this.phone.t('records.fields.count'))
      .fill(String(count));
  }

  async enterNotes(notes: string) {
    await this.phone.getField(this.phone.t('records.fields.notes')).fill(notes);
  }

  /** `wallClockTime` is `YYYY-MM-DDTHH:mm`. */
  async enterTime(wallClockTime: string) {
    const {page, t} = this.phone;
    await this.openSelector(t('records.fields.observedAt'));
    await page.getByLabel(t('recordForm.time.pickerTitle')).fill(wallClockTime);
    await this.phone.tapButton(t('common.done'));
  }

  async chooseSegment(label: string, answer: string) {
    await this.phone.page
      .getByRole('radiogroup', {name: label, exact: true})
      .getByRole('radio', {name: answer, exact: true})
      .click();
  }

  /** `choice` is the catalog's value, such as `north_east`. */
  async chooseFromList(label: string, choice: string) {
    await this.phone.page
      .getByRole('combobox', {name: label})
      .selectOption(choice);
  }

  /** Uses the camera, so that Submit does not ask to confirm the location. */
  async takePhotos(photos: number | Buffer[]) {
    const {t} = this.phone;
    const shots = Array.isArray(photos)
      ? photos.map(photo => [photo])
      : Array<number>(photos).fill(1);
    for (const [index, shot] of shots.entries()) {
      await this.phone.attachPhotos(
        this.phone.getButton(t('recordForm.photos.camera')),
        shot,
      );
      await this.phone
        .getButton(t('recordForm.photos.remove', {number: index + 1}))
        .waitFor();
    }
  }

  async saveDraft() {
    await this.phone.tapButton(this.phone.t('recordForm.saveDraft'));
  }

  async submit() {
    await this.phone.tapButton(this.phone.t('recordForm.submit'));
  }

  /** Submits a new record, and continues from its result. */
  async submitAndOpenLogbook() {
    await this.submit();
    await this.phone
      .getText(this.phone.t('recordForm.result.submitted.title'))
      .or(this.phone.getText(this.phone.t('recordForm.result.queued.title')))
      .waitFor();
    await this.phone.tapButton(this.phone.t('recordForm.result.logbook'));
  }
}

/** Starts on Home. */
export async function openRecordForm(phone: Phone, projectId: ProjectId) {
  await phone.tapButton(phone.t('home.recordFind'));
  await phone.getText(phone.t(`projects.${projectId}.summary`)).click();
  await phone.getText(phone.t(`recordForm.titles.${projectId}`)).waitFor();
  return new RecordFormPage(phone);
}

/** Starts on Home. */
export async function openFoundNothingForm(phone: Phone) {
  await phone.tapButton(phone.t('home.recordFind'));
  await phone.tapButton(phone.t('projects.foundNothing'));
  return new RecordFormPage(phone);
}
