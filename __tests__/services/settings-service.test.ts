import {selectSettings} from '../../store/selectors';
import {createFakeAdapters, DEFAULT_LOGIN} from '../support/fake-adapters';
import {BEACH} from '../support/fixtures';
import {
  flushPromises,
  startSignedInApp,
  startSignedOutApp,
} from '../support/test-app';

beforeEach(() => jest.useFakeTimers());

test.each([
  [['pt-PT'], 'pt', 'pt-PT'],
  [['cy-GB', 'fr-CA', 'en-GB'], 'fr', 'fr-CA'],
  [['ja-JP'], 'en', 'en'],
])(
  'the device languages %j select %s',
  async (languageTags, language, languageTag) => {
    const adapters = createFakeAdapters();
    adapters.locale.getLanguageTags = () => languageTags;

    const {state} = await startSignedOutApp(adapters);

    expect(selectSettings(state)).toMatchObject({language, languageTag});
  },
);

test('settings survive a sign-out and a restart', async () => {
  const app = await startSignedInApp();
  app.services.settings.updateSettings({units: 'imperial'});
  app.services.settings.updateSettings({languageOverride: 'de'});
  await app.signOut();

  await app.restart();

  expect(selectSettings(app.state)).toMatchObject({
    units: 'imperial',
    language: 'de',
  });
});

test('a language chosen offline reaches the server without reverting other profile fields', async () => {
  const app = await startSignedInApp();
  const {user} = app.server.getAccount(DEFAULT_LOGIN);
  await app.setOnline(false);
  app.services.settings.updateSettings({languageOverride: 'nl'});
  await flushPromises();
  user.alias = 'Changed elsewhere';

  await app.setOnline(true);

  expect(user).toMatchObject({language: 'nl', alias: 'Changed elsewhere'});
});

test('signing in sets the language of mail to that of the app', async () => {
  const app = await startSignedOutApp();

  await app.signIn(DEFAULT_LOGIN, {language: 'fr'});

  expect(app.server.getAccount(DEFAULT_LOGIN).user.language).toBe('en');
});

test('signing out clears the last map centre', async () => {
  const app = await startSignedInApp();
  app.services.settings.updateSettings({lastMapCenter: BEACH});
  await app.signOut();

  await app.restart();

  expect(selectSettings(app.state).lastMapCenter).toBeNull();
});

test('the location service delivers only fresh fixes', async () => {
  const {adapters, services} = await startSignedOutApp();
  const onFix = jest.fn();
  adapters.location.position = null;
  services.location.watchPosition(onFix, jest.fn());

  adapters.location.emitFix({
    ...BEACH,
    accuracyM: 5,
    timestampMs: Date.now() - 20 * 60_000,
  });
  adapters.location.emitFix({...BEACH, accuracyM: 15, timestampMs: Date.now()});

  expect(onFix.mock.calls).toMatchObject([[{accuracyM: 15}]]);
});
