import {setImmediate} from 'node:timers/promises';

import type {User} from '../../models/api-types';
import type {RecordForm, RecordFormValues} from '../../models/form-types';
import type {FormPhoto} from '../../models/photo';
import {createServices} from '../../services';
import type {Services} from '../../services';
import {createStore} from '../../store';
import type {AppStore} from '../../store';
import {
  selectLogbookItem,
  selectLogbookItems,
} from '../../store/logbook-selectors';
import {AppProcess} from './app-process';
import {createFakeAdapters, DEFAULT_LOGIN, FAKE_CONFIG} from './fake-adapters';
import type {FakeAdapters} from './fake-adapters';
import {buildRecordForm, changeValues} from './fixtures';

/** The fakes use no timers, so one turn of the event loop completes all work that can proceed. */
export async function flushPromises() {
  await setImmediate();
}

/** The real services and store on one fake phone. */
export class TestApp {
  process!: AppProcess;
  services!: Services;
  store!: AppStore;

  constructor(readonly adapters: FakeAdapters) {}

  get server() {
    return this.adapters.server;
  }

  get network() {
    return this.adapters.network;
  }

  /** What the server holds for the default login. */
  get serverLogbook() {
    return this.server.getAccount(DEFAULT_LOGIN).logbook;
  }

  get state() {
    return this.store.getState();
  }

  getItem(id: string) {
    return selectLogbookItem(this.state, id);
  }

  getItems() {
    return selectLogbookItems(this.state);
  }

  async start() {
    this.process = new AppProcess(this.adapters);
    this.services = createServices(this.process.adapters, FAKE_CONFIG);
    this.store = createStore(this.services);
    await this.services.start();
    await flushPromises();
  }

  /** Ends the process without warning, as the operating system does. */
  kill() {
    this.process.killAfterCalls(0);
    this.services.stop();
  }

  async restart() {
    this.kill();
    await this.start();
  }

  /** Profile setup is complete unless `profile.alias` is null. */
  async signIn(login = DEFAULT_LOGIN, profile: Partial<User> = {}) {
    Object.assign(this.server.getAccount(login).user, {
      alias: login,
      ...profile,
    });
    this.adapters.authorization.login = login;
    await this.services.auth.signIn();
    await flushPromises();
  }

  async signOut() {
    await this.services.auth.signOut();
    await flushPromises();
  }

  async setOnline(isOnline: boolean) {
    this.adapters.setOnline(isOnline);
    await flushPromises();
  }

  async synchronize() {
    void this.services.account.synchronize();
    await flushPromises();
  }

  /** Returns `form` with `photoCount` more photos from the camera. */
  async takePhotos(form: RecordForm, photoCount: number) {
    const photos: FormPhoto[] = [...form.values.photos];
    for (let index = 0; index < photoCount; index += 1) {
      const result = await this.services.forms.addPhotos(
        changeValues(form, {photos}),
        'camera',
      );
      photos.push(...(result.status === 'imported' ? result.photos : []));
    }
    return changeValues(form, {photos});
  }

  /** Resolves to the submitted form. */
  submitRecord(values: Partial<RecordFormValues> = {}, photoCount = 0) {
    return this.submitWithPhotos(buildRecordForm(values), photoCount);
  }

  submitEdit(id: string, values: Partial<RecordFormValues>, photoCount = 0) {
    return this.submitWithPhotos(
      changeValues(this.openRecordForm(id), values),
      photoCount,
    );
  }

  openRecordForm(id: string) {
    const form = this.services.forms.openForm(id);
    if (form?.kind !== 'record') {
      throw new Error(`No record form exists for id ${id}`);
    }
    return form;
  }

  private async submitWithPhotos(initialForm: RecordForm, photoCount: number) {
    const form = await this.takePhotos(initialForm, photoCount);
    await this.services.forms.submitForm(form);
    await flushPromises();
    return form;
  }
}

export async function startSignedOutApp(adapters = createFakeAdapters()) {
  const app = new TestApp(adapters);
  await app.start();
  return app;
}

export async function startSignedInApp(adapters = createFakeAdapters()) {
  const app = await startSignedOutApp(adapters);
  await app.signIn();
  return app;
}
