import type {FindRecord} from '../../models/api-types';
import {createEntry} from '../../models/entry';
import {createLogbookItem} from '../../models/logbook-item';
import {
  countRecordsByMonth,
  createLogbookSearch,
  groupByMonth,
} from '../../models/logbook-query';
import type {LogbookQuery} from '../../models/logbook-query';
import {
  buildFindRecord,
  buildRecordForm,
  buildSurveyForm,
} from '../support/fixtures';

const SPECIES_NAMES: Record<string, string> = {
  ray: 'Raie bouclée',
  shark: 'Requin pèlerin',
  draft: 'Émissole',
  survey: 'Sortie',
};

function buildItem(id: string, fields: Partial<FindRecord>) {
  return createLogbookItem(
    createEntry(id, {serverRecord: buildFindRecord(fields)}),
  )!;
}

const ITEMS = [
  // In UTC this is 28 February, and earlier than the shark.
  buildItem('ray', {
    observedAt: '2026-03-01T07:30:00+11:00',
    count: 12,
    notes: 'Près de la jetée',
  }),
  buildItem('shark', {
    observedAt: '2026-02-28T22:00:00+00:00',
    count: 3,
    projectId: 'basking',
  }),
  createLogbookItem(
    createEntry('draft', {
      draft: buildRecordForm({observedAt: '2026-03-20T10:00:00+00:00'}),
    }),
  )!,
  createLogbookItem(
    createEntry('survey', {
      draft: buildSurveyForm({observedAt: '2025-12-01T10:00:00+00:00'}),
    }),
  )!,
];

const searchLogbook = createLogbookSearch({
  getSpeciesName: item => SPECIES_NAMES[item.id]!,
  getProjectName: projectId =>
    projectId === 'eggcase' ? 'Capsules d’œufs' : 'Observations',
});

function findItems(query: Partial<LogbookQuery>) {
  return searchLogbook(ITEMS, {
    searchText: '',
    projectId: null,
    sortOrder: 'newest',
    ...query,
  });
}

test.each<[Partial<LogbookQuery>, string[]]>([
  [{searchText: ' PELERIN '}, ['shark']],
  [{searchText: 'jetee raie'}, ['ray']],
  [{searchText: 'oeufs'}, ['draft', 'ray', 'survey']],
  [{searchText: 'raie pèlerin'}, []],
  [{projectId: 'basking'}, ['shark']],
  [{sortOrder: 'newest'}, ['draft', 'shark', 'ray', 'survey']],
  [{sortOrder: 'oldest'}, ['survey', 'ray', 'shark', 'draft']],
  [{sortOrder: 'species'}, ['draft', 'ray', 'shark', 'survey']],
  [{sortOrder: 'count'}, ['ray', 'shark', 'draft', 'survey']],
])('the query %j finds %j', (query, expectedIds) => {
  expect(findItems(query).map(item => item.id)).toEqual(expectedIds);
});

test('groups by the observer’s month, with one heading for each', () => {
  expect(groupByMonth(findItems({}))).toMatchObject([
    {month: '2026-03', items: [{id: 'draft'}, {id: 'ray'}]},
    {month: '2026-02', items: [{id: 'shark'}]},
    {month: '2025-12', items: [{id: 'survey'}]},
  ]);
});

test('month totals include empty months across a new year', () => {
  expect(countRecordsByMonth(ITEMS, '2026-03', 4)).toEqual([
    {month: '2025-12', recordCount: 0},
    {month: '2026-01', recordCount: 0},
    {month: '2026-02', recordCount: 1},
    {month: '2026-03', recordCount: 1},
  ]);
});
