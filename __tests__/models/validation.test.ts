import validationCases from '../../catalog/validation-cases.json';
import type {RecordInput} from '../../models/api-types';
import {createFormSchema, validateForm} from '../../models/form-validation';
import {createObservedAt} from '../../models/observed-at';
import {profileFormSchema} from '../../models/profile-form';
import {validateRecordInput} from '../../models/validation';
import {
  buildRecordForm,
  buildRecordInput,
  buildSurveyForm,
} from '../support/fixtures';

describe('the cases shared with the server', () => {
  test.each(validationCases)(
    '$name',
    ({projectId, overrides, observedAtOffsetMinutes = 0, expectedErrors}) => {
      const observedAt = createObservedAt(
        Date.now() + observedAtOffsetMinutes * 60_000,
      );
      const input = buildRecordInput({
        projectId,
        observedAt,
        ...overrides,
      } as Partial<RecordInput>);

      expect(new Set(validateRecordInput(input))).toEqual(
        new Set(expectedErrors),
      );
    },
  );
});

describe('forms', () => {
  test.each([
    [{location: null}, 'location', 'required'],
    [{count: ' '}, 'count', 'required'],
    [{count: '2.5'}, 'count', 'invalid'],
    [{projectId: 'entanglement'}, 'details.material', 'required'],
    [
      {projectId: 'angling', details: {weightKg: '1,2,3'}},
      'details.weightKg',
      'invalid',
    ],
    [
      {projectId: 'basking', details: {distanceOffshoreM: '1,200'}},
      'details.distanceOffshoreM',
      'ambiguous_number',
    ],
    [
      {projectId: 'angling', units: 'imperial', details: {lengthCm: '355'}},
      'details.lengthCm',
      'out_of_range',
    ],
  ] as const)(
    'the record values %j give the error %s: %s',
    (values, field, code) => {
      expect(validateForm(buildRecordForm(values))).toEqual([{field, code}]);
    },
  );

  test('a survey needs a duration and at least one searcher', () => {
    expect(
      validateForm(buildSurveyForm({durationMinutes: '', searcherCount: '0'})),
    ).toEqual([
      {field: 'durationMinutes', code: 'required'},
      {field: 'searcherCount', code: 'out_of_range'},
    ]);
  });

  test('the resolver schema reports a code at the field’s path', () => {
    const form = buildRecordForm({projectId: 'entanglement'});

    const {error} = createFormSchema(form).safeParse(form.values);

    expect(error?.issues).toMatchObject([
      {path: ['details', 'material'], message: 'required'},
    ]);
  });
});

describe('profile', () => {
  const values = {
    alias: 'Anna',
    contactEmail: '',
    homeRegionId: null,
    showAlias: false,
  };

  test('trims the alias and sends a blank e-mail address as null', () => {
    expect(
      profileFormSchema.parse({...values, alias: ' Anna ', contactEmail: ' '}),
    ).toMatchObject({alias: 'Anna', contactEmail: null});
  });

  test.each([
    [{alias: '  '}, 'required'],
    [{alias: '🦈'}, 'too_short'],
    [{alias: 'a'.repeat(31)}, 'too_long'],
    [{contactEmail: 'anna@example'}, 'invalid'],
  ])('%j gives the error %s', (changes, code) => {
    expect(
      profileFormSchema.safeParse({...values, ...changes}).error?.issues[0]
        ?.message,
    ).toBe(code);
  });
});
