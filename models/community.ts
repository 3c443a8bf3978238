import type {ApiSchemas} from './api-types';
import {PROJECT_IDS, getProject} from './catalog';
import type {ProjectId} from './catalog';
import {sumRecordCounts} from './clustering';
import type {MapPoint, ProjectCount} from './clustering';
import {computeDistanceKm} from './distance';
import type {Position, Viewport} from './geometry';

const MIN_PAN_IN_RADII = 0.3;

export type CommunityReport = ApiSchemas['CommunityReport'];
export type CommunityReportPage = ApiSchemas['CommunityReportPage'];

export interface CommunityFilters {
  projectId: ProjectId | null;
  speciesId: string | null;
}

/** The query parameters that both community routes take. */
export interface CommunityQuery extends Position {
  radiusKm: number;
  project?: ProjectId;
  species?: string;
}

export interface CommunityPoint extends MapPoint {
  isCountOnly: boolean;
}

export const NO_FILTERS: CommunityFilters = {projectId: null, speciesId: null};

/** A search centre is rounded like a report, so that the viewer's exact position stays on the phone. */
export function roundSearchCenter({lat, lng}: Position): Position {
  return {lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100};
}

export function createCommunityQuery(
  center: Position,
  radiusKm: number,
  {projectId, speciesId}: CommunityFilters = NO_FILTERS,
): CommunityQuery {
  return {
    ...roundSearchCenter(center),
    radiusKm,
    project: projectId ?? undefined,
    species: speciesId ?? undefined,
  };
}

export function canFilterBySpecies(projectId: ProjectId | null): boolean {
  return projectId === null || !getProject(projectId).isCountOnly;
}

/** Drops a species that the new project could never match. */
export function changeProjectFilter(
  {speciesId}: CommunityFilters,
  projectId: ProjectId | null,
): CommunityFilters {
  const canMatch =
    speciesId !== null &&
    canFilterBySpecies(projectId) &&
    (projectId === null ||
      getProject(projectId).speciesIds.includes(speciesId));
  return {projectId, speciesId: canMatch ? speciesId : null};
}

export function createCommunityPoints({
  pins,
  gridCells,
}: ApiSchemas['CommunityMap']): CommunityPoint[] {
  const convertCells = (
    cells: ApiSchemas['CommunityCell'][],
    isCountOnly: boolean,
  ): CommunityPoint[] =>
    cells.map(({lat, lng, projectId, reportCount}) => ({
      lat,
      lng,
      projectId,
      recordCount: reportCount,
      isCountOnly,
    }));
  return [...convertCells(pins, false), ...convertCells(gridCells, true)];
}

/** Totals of the count-only points, for each project that has any. */
export function sumGridCellCounts(
  points: readonly CommunityPoint[],
): ProjectCount[] {
  const gridCells = points.filter(point => point.isCountOnly);
  return PROJECT_IDS.map(projectId => ({
    projectId,
    recordCount: sumRecordCounts(
      gridCells.filter(cell => cell.projectId === projectId),
    ),
  })).filter(({recordCount}) => recordCount > 0);
}

/** The server repeats reports rather than skip any when the list changes between pages. */
export function mergeReportPages(
  pages: readonly CommunityReportPage[],
): CommunityReport[] {
  const reports = pages.flatMap(page => page.reports);
  return [...new Map(reports.map(report => [report.id, report])).values()];
}

export function isSamePosition(
  first: Position,
  second: Position | null,
): boolean {
  return first.lat === second?.lat && first.lng === second.lng;
}

/** False for a small pan, and for a map that is zoomed in on part of the searched circle. */
export function showsUnsearchedArea(
  viewport: Viewport,
  center: Position,
  radiusKm: number,
): boolean {
  const panKm = computeDistanceKm(center, viewport);
  const halfWidthKm = computeDistanceKm(viewport, {
    lat: viewport.lat,
    lng: viewport.lng + viewport.lngSpan / 2,
  });
  return panKm > radiusKm * MIN_PAN_IN_RADII && panKm + halfWidthKm > radiusKm;
}
