import type {FindRecord} from '../../models/api-types';
import {getSpecies} from '../../models/catalog';
import {findQualityWarnings} from '../../models/quality-warnings';
import {buildFindRecord} from '../support/fixtures';

const {maxLengthCm} = getSpecies('nursehound');

function findWarningTypes(fields: Partial<FindRecord>) {
  const record = buildFindRecord({
    projectId: 'sighting',
    speciesId: 'nursehound',
    photoIds: ['photo'],
    ...fields,
  });
  return findQualityWarnings(record).map(({type}) => type);
}

test.each<[string, Partial<FindRecord>]>([
  ['outside_regions', {speciesId: 'port-jackson-shark'}],
  ['length_above_maximum', {details: {lengthCm: maxLengthCm + 1}}],
  ['poor_accuracy', {accuracyM: 101}],
  ['no_photo', {photoIds: []}],
])('warns of %s for %j', (expectedType, fields) => {
  expect(findWarningTypes(fields)).toEqual([expectedType]);
});

test.each<[string, Partial<FindRecord>]>([
  [
    'values at their limits',
    {accuracyM: 100, details: {lengthCm: maxLengthCm}},
  ],
  ['a pin without a GPS accuracy', {accuracyM: null}],
  ['a position outside all regions', {lat: -33.9, lng: 18.4}],
  ['an unidentified animal', {speciesId: null, details: {lengthCm: 2000}}],
])('does not warn of %s', (_description, fields) => {
  expect(findWarningTypes(fields)).toEqual([]);
});
