import type {ProjectId} from './catalog';
import {isCountedRecord} from './logbook-item';
import type {LogbookItem} from './logbook-item';
import {getObservedMonth} from './observed-at';
import {normalizeSearchText} from './search-text';

export const SORT_ORDERS = ['newest', 'oldest', 'species', 'count'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export interface LogbookQuery {
  searchText: string;
  /** Surveys belong to the egg case project. */
  projectId: ProjectId | null;
  sortOrder: SortOrder;
}

/** Names in the user's language. */
export interface LogbookLabels {
  /** The row's title, optionally followed by other names that should match a search. */
  getSpeciesName(item: LogbookItem): string;
  getProjectName(projectId: ProjectId): string;
}

export interface MonthGroup {
  /** As "2026-03". */
  month: string;
  items: LogbookItem[];
}

interface IndexedItem {
  item: LogbookItem;
  timestampMs: number;
  speciesName: string;
  /** Computed by the first search, since most visits to the logbook make none. */
  searchText?: string;
}

function getProjectId(item: LogbookItem): ProjectId {
  return item.kind === 'record' ? item.projectId : 'eggcase';
}

function getCount({item}: IndexedItem): number {
  return item.kind === 'record' ? (item.count ?? 0) : 0;
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareNewestFirst(first: IndexedItem, second: IndexedItem): number {
  return (
    second.timestampMs - first.timestampMs ||
    compareText(first.item.id, second.item.id)
  );
}

const COMPARATORS: Record<SortOrder, typeof compareNewestFirst> = {
  newest: compareNewestFirst,
  oldest: (first, second) => compareNewestFirst(second, first),
  species: (first, second) =>
    compareText(first.speciesName, second.speciesName) ||
    compareNewestFirst(first, second),
  count: (first, second) =>
    getCount(second) - getCount(first) || compareNewestFirst(first, second),
};

/** The returned function caches normalised text per item; create one per language. */
export function createLogbookSearch(
  labels: LogbookLabels,
): (items: readonly LogbookItem[], query: LogbookQuery) => LogbookItem[] {
  const indexedItems = new WeakMap<LogbookItem, IndexedItem>();
  const normalizedNames = new Map<string, string>();

  function normalizeName(name: string): string {
    const normalizedName =
      normalizedNames.get(name) ?? normalizeSearchText(name);
    normalizedNames.set(name, normalizedName);
    return normalizedName;
  }

  function indexItem(item: LogbookItem): IndexedItem {
    let indexedItem = indexedItems.get(item);
    if (indexedItem === undefined) {
      indexedItem = {
        item,
        timestampMs: Date.parse(item.observedAt),
        speciesName: normalizeName(labels.getSpeciesName(item)),
      };
      indexedItems.set(item, indexedItem);
    }
    return indexedItem;
  }

  function getSearchText(indexedItem: IndexedItem): string {
    const {item, speciesName} = indexedItem;
    indexedItem.searchText ??= [
      speciesName,
      normalizeName(labels.getProjectName(getProjectId(item))),
      normalizeSearchText(item.notes),
    ].join(' ');
    return indexedItem.searchText;
  }

  return (items, {searchText, projectId, sortOrder}) => {
    const words = normalizeSearchText(searchText).split(' ').filter(Boolean);
    return items
      .filter(item => projectId === null || getProjectId(item) === projectId)
      .map(indexItem)
      .filter(indexedItem =>
        words.every(word => getSearchText(indexedItem).includes(word)),
      )
      .sort(COMPARATORS[sortOrder])
      .map(({item}) => item);
  };
}

/** Groups by the observer's month, in order of first appearance. */
export function groupByMonth(items: readonly LogbookItem[]): MonthGroup[] {
  const groups = new Map<string, MonthGroup>();
  for (const item of items) {
    const month = getObservedMonth(item.observedAt);
    const group = groups.get(month) ?? {month, items: []};
    group.items.push(item);
    groups.set(month, group);
  }
  return [...groups.values()];
}

/** Totals for the `monthCount` months that end with `lastMonth` ("2026-03"), oldest first. */
export function countRecordsByMonth(
  items: readonly LogbookItem[],
  lastMonth: string,
  monthCount: number,
): Array<{month: string; recordCount: number}> {
  const groups = groupByMonth(items.filter(isCountedRecord));
  return Array.from({length: monthCount}, (_value, index) => {
    const date = new Date(`${lastMonth}-01T00:00:00Z`);
    date.setUTCMonth(date.getUTCMonth() - (monthCount - 1 - index));
    const month = getObservedMonth(date.toISOString());
    return {
      month,
      recordCount:
        groups.find(group => group.month === month)?.items.length ?? 0,
    };
  });
}
