import {act, renderHook} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {Provider} from 'react-redux';

import type {User} from '../../models/api-types';
import {api, createQueryFn} from '../../store/api';
import {
  ServicesContext,
  useLogbookItems,
  usePhotoSources,
} from '../../store/hooks';
import {
  selectLogbookTotals,
  selectRecordCountByProject,
} from '../../store/logbook-selectors';
import {buildRecordForm, buildSurveyForm} from '../support/fixtures';
import {flushPromises, startSignedInApp} from '../support/test-app';
import type {TestApp} from '../support/test-app';

const {deleteSession, getOwnUser} = api.injectEndpoints({
  endpoints: build => ({
    deleteSession: build.mutation<void, void>({
      queryFn: createQueryFn(client => client.DELETE('/auth/session')),
    }),
    getOwnUser: build.query<User, void>({
      queryFn: createQueryFn(client => client.GET('/me')),
    }),
  }),
}).endpoints;

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInApp();
});

function Providers({children}: {children: ReactNode}) {
  return (
    <ServicesContext value={app.services}>
      <Provider store={app.store}>{children}</Provider>
    </ServicesContext>
  );
}

describe('logbook', () => {
  test('totals follow submissions, surveys, drafts and deletions', async () => {
    const {id} = await app.submitRecord();
    await app.submitRecord();
    await app.services.forms.submitForm(buildSurveyForm());
    await flushPromises();
    await app.setOnline(false);
    await app.submitRecord({projectId: 'sighting'});
    await app.services.forms.saveDraft(buildRecordForm());
    await app.services.records.deleteEntry(id);

    expect(selectLogbookTotals(app.state)).toEqual({
      itemCount: 4,
      draftCount: 1,
      queuedCount: 1,
      sendableCount: 1,
      attentionCount: 0,
    });
    expect(selectRecordCountByProject(app.state)).toMatchObject({
      eggcase: 1,
      sighting: 1,
    });
  });

  test('a change leaves other items identical, so their rows do not render', async () => {
    const {id} = await app.submitRecord();
    const item = app.getItem(id);

    await app.submitRecord();

    expect(app.getItem(id)).toBe(item);
  });

  test('a hidden list is updated only when it becomes visible', async () => {
    await app.submitRecord();
    const {result, rerender} = renderHook(useLogbookItems, {
      initialProps: true,
      wrapper: Providers,
    });
    rerender(false);

    await act(() => app.submitRecord());
    expect(result.current).toHaveLength(1);

    rerender(true);
    expect(result.current).toHaveLength(2);
  });
});

test('a recycled row never shows the previous row’s photo', async () => {
  const {result, rerender} = renderHook(
    (id: string) => usePhotoSources([{id}], 'thumbnail'),
    {initialProps: 'first', wrapper: Providers},
  );
  await act(flushPromises);

  rerender('second');
  expect(result.current).toEqual([]);

  await act(flushPromises);
  expect(result.current).toMatchObject([
    {uri: expect.stringContaining('/photos/second')},
  ]);
});

describe('query cache', () => {
  test('an endpoint refreshes an expired token', async () => {
    app.server.accessTokens.clear();

    expect((await app.store.dispatch(getOwnUser.initiate())).data?.alias).toBe(
      'anna',
    );
  });

  test('an endpoint answers null for a response without a body', async () => {
    expect(await app.store.dispatch(deleteSession.initiate())).toEqual({
      data: null,
    });
  });

  test('an endpoint reports a serialisable error', async () => {
    await app.setOnline(false);

    expect((await app.store.dispatch(getOwnUser.initiate())).error).toEqual({
      code: 'unreachable',
      response: null,
    });
  });

  test('is cleared when the account changes', async () => {
    await app.store.dispatch(getOwnUser.initiate());

    await app.signOut();

    expect(getOwnUser.select()(app.state).data).toBeUndefined();
  });
});
