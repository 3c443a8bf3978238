import fc from 'fast-check';

import {PROJECT_IDS} from '../../models/catalog';
import {rebaseForm} from '../../models/form-merge';
import {parseRecordValues} from '../../models/form-parsing';
import type {RecordForm, RecordFormValues} from '../../models/form-types';
import {createEditForm, formatRecordValues} from '../../models/form-values';
import {createUserLocation} from '../../models/location';
import {createServerPhoto} from '../../models/photo';
import {
  buildFindRecord,
  buildRecordForm,
  buildRecordInput,
  changeValues,
  METRIC_ENGLISH,
} from '../support/fixtures';

function getContent(values: Partial<RecordFormValues>) {
  return parseRecordValues(buildRecordForm(values).values).content;
}

describe('a new form', () => {
  test.each(PROJECT_IDS)(
    'preselects no scientific answer for %s',
    projectId => {
      const {details, speciesId, speciesConfidence} = getContent({projectId});

      expect([details, speciesId, speciesConfidence]).toEqual([
        {},
        null,
        'unsure',
      ]);
    },
  );

  test('gives only an egg case record a survey id', () => {
    expect(getContent({projectId: 'eggcase'}).surveyId).toEqual(
      expect.any(String),
    );
    expect(getContent({projectId: 'sighting'}).surveyId).toBeNull();
  });

  test('drops a typed species name once a listed species is chosen', () => {
    expect(
      getContent({speciesId: 'thornback-ray', unlistedSpeciesName: 'Skate'})
        .unlistedSpeciesName,
    ).toBeNull();
  });

  test('keeps the answers "no" and 0', () => {
    expect(
      getContent({
        projectId: 'angling',
        details: {released: false, lengthCm: '0'},
      }).details,
    ).toEqual({released: false, lengthCm: 0});
  });
});

describe('measurements', () => {
  test('a decimal comma survives reopening in Portuguese', () => {
    const {details} = getContent({
      projectId: 'angling',
      details: {weightKg: '12,5'},
    });
    const values = formatRecordValues(
      buildRecordInput({projectId: 'angling', details}),
      {language: 'pt', units: 'metric'},
    );

    expect(values.details.weightKg).toBe('12,5');
    expect(getContent(values).details).toEqual({weightKg: 12.5});
  });

  test('imperial input is stored in centimetres and kilograms', () => {
    const {details} = getContent({
      projectId: 'angling',
      units: 'imperial',
      details: {lengthCm: '10', weightKg: '10'},
    });

    expect(details).toEqual({lengthCm: 25.4, weightKg: 4.5359});
  });

  test('an untouched value does not drift in either unit system', () => {
    fc.assert(
      fc.property(
        fc.double({min: 0, max: 900, noNaN: true}),
        fc.constantFrom('metric', 'imperial'),
        (value, units) => {
          const details = {lengthCm: value, weightKg: value};
          const values = formatRecordValues(
            buildRecordInput({projectId: 'angling', details}),
            {language: 'de', units},
          );

          expect(getContent(values).details).toEqual(details);
        },
      ),
    );
  });
});

describe('rebaseForm', () => {
  const base = buildFindRecord({
    details: {contents: 'empty'},
    photoIds: ['a', 'b'],
  });

  function mergeChanges(
    mine: Partial<RecordFormValues>,
    theirs: Partial<typeof base>,
  ) {
    const form = changeValues(
      createEditForm(base, METRIC_ENGLISH) as RecordForm,
      mine,
    );
    return getContent(rebaseForm(form, {...base, ...theirs}, 'en').values);
  }

  test('merges details one by one, including a cleared answer', () => {
    const {details} = mergeChanges(
      {details: {hatchState: 'hatched', contents: null, setting: null}},
      {details: {contents: 'empty', setting: 'stranded'}},
    );

    expect(details).toEqual({hatchState: 'hatched', setting: 'stranded'});
  });

  test('never combines one side’s latitude with the other’s longitude', () => {
    const position = {lat: 51, lng: base.lng};

    expect(
      mergeChanges({location: createUserLocation(position)}, {lng: 3}),
    ).toMatchObject(position);
  });

  test('applies both sides’ added and removed photos', () => {
    const {photoIds} = mergeChanges(
      {photos: ['b', 'mine'].map(createServerPhoto)},
      {photoIds: ['a', 'theirs']},
    );

    expect(photoIds).toEqual(['theirs', 'mine']);
  });
});

test('notes keep emoji and lose the characters that the server cannot store', () => {
  expect(getContent({notes: '🦈 tope\0 \ud83e'}).notes).toBe('🦈 tope');
});
