import type {ApiSchemas, FindRecord} from './api-types';
import type {ProjectId} from './catalog';

export type QueueGroup = ApiSchemas['QueueGroup'];
export type RecentDecision = ApiSchemas['RecentDecision'];
export type RecordVersion = ApiSchemas['RecordVersion'];
export type Restriction = ApiSchemas['Restriction'];
export type ReviewRecord = ApiSchemas['ReviewRecord'];

/** The `species` filter for records without one. */
export const UNIDENTIFIED = 'unidentified';

export interface QueueFilter {
  project?: ProjectId;
  species?: string;
}

/** What happened on the server to the record on screen. */
export type ReviewConflict =
  | {type: 'deleted' | 'verified' | 'rejected'}
  | {type: 'changed'; record: ReviewRecord};

export function isReported(record: ReviewRecord): boolean {
  return record.abuseReasons.length > 0 && record.state !== 'rejected';
}

export function needsReview(record: ReviewRecord): boolean {
  return record.state === 'submitted' || isReported(record);
}

export function includesVersion(
  versions: readonly RecordVersion[],
  {id, version}: RecordVersion,
): boolean {
  return versions.some(other => other.id === id && other.version === version);
}

export function findReviewConflict(
  shownRecord: ReviewRecord,
  serverRecord: FindRecord | undefined,
): ReviewConflict | null {
  if (!serverRecord || serverRecord.version <= shownRecord.version) {
    return null;
  }
  const record = {...shownRecord, ...serverRecord};
  return record.state === 'submitted' || isReported(record)
    ? {type: 'changed', record}
    : {type: record.state};
}

function getGroupSpecies(group: QueueGroup): string {
  return group.speciesId ?? UNIDENTIFIED;
}

export function countQueuedRecords(
  groups: readonly QueueGroup[],
  {project, species}: QueueFilter = {},
): number {
  return groups
    .filter(group => project === undefined || group.projectId === project)
    .filter(
      group => species === undefined || getGroupSpecies(group) === species,
    )
    .reduce((total, group) => total + group.recordCount, 0);
}

/** The `species` filters that match a record of `project`, most records first. */
export function listQueuedSpecies(
  groups: readonly QueueGroup[],
  project: ProjectId | undefined,
): {species: string; recordCount: number}[] {
  return [...new Set(groups.map(getGroupSpecies))]
    .sort()
    .map(species => ({
      species,
      recordCount: countQueuedRecords(groups, {project, species}),
    }))
    .filter(({recordCount}) => recordCount > 0)
    .sort((first, second) => second.recordCount - first.recordCount);
}
