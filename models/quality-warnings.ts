import type {FindRecord} from './api-types';
import {findSpecies} from './catalog';
import {findRegion} from './regions';

const MAX_GOOD_ACCURACY_M = 100;

/** An automatic check that informs a verifier and never blocks a decision. */
export type QualityWarning =
  | {type: 'outside_regions' | 'no_photo'}
  | {type: 'length_above_maximum'; maxLengthCm: number}
  | {type: 'poor_accuracy'; accuracyM: number};

export function findQualityWarnings(record: FindRecord): QualityWarning[] {
  const {accuracyM, details, lat, lng, photoIds, speciesId} = record;
  const species = findSpecies(speciesId);
  const regionId = findRegion(lat, lng);
  const warnings: QualityWarning[] = [];
  // The catalog says nothing about a species' range outside the supported regions.
  if (species && regionId !== null && !species.regionIds.includes(regionId)) {
    warnings.push({type: 'outside_regions'});
  }
  if (species && Number(details.lengthCm ?? 0) > species.maxLengthCm) {
    warnings.push({
      type: 'length_above_maximum',
      maxLengthCm: species.maxLengthCm,
    });
  }
  if (accuracyM !== null && accuracyM > MAX_GOOD_ACCURACY_M) {
    warnings.push({type: 'poor_accuracy', accuracyM});
  }
  if (photoIds.length === 0) {
    warnings.push({type: 'no_photo'});
  }
  return warnings;
}
