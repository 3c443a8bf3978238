import {z} from 'zod';

import type {FieldError} from './api-types';
import {getProject, LIMITS} from './catalog';
import type {DetailField, ProjectId} from './catalog';
import type {NumberErrorCode} from './number-input';

export type ValidationCode = FieldError['code'] | NumberErrorCode;

export interface ValidationError {
  field: string;
  code: ValidationCode;
}

interface UncheckedPosition {
  lat: number | null;
  lng: number | null;
}

interface UncheckedRecord extends UncheckedPosition {
  projectId: ProjectId;
  count: number | null;
  details: Record<string, unknown>;
}

// The message of every zod issue in this app is a `ValidationCode`, which screens translate.
function requireValue(wrongValueCode: ValidationCode): {
  error(issue: {input?: unknown}): ValidationCode;
} {
  return {
    error: ({input}) =>
      input === null || input === undefined ? 'required' : wrongValueCode,
  };
}

function createNumberSchema(min: number, max: number): z.ZodNumber {
  return z
    .number(requireValue('invalid'))
    .min(min, 'out_of_range')
    .max(max, 'out_of_range');
}

function createIntegerSchema(min: number, max: number): z.ZodNumber {
  return createNumberSchema(min, max).refine(Number.isInteger, 'invalid');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims the text and counts its length as the server does. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
): z.ZodString {
  return z
    .string(requireValue('invalid'))
    .trim()
    .refine(text => text !== '' || minLength === 0, 'required')
    .refine(text => countCodePoints(text) >= minLength, 'too_short')
    .refine(text => countCodePoints(text) <= maxLength, 'too_long');
}

export function getEarliestObservationDate(nowMs: number): Date {
  const date = new Date(nowMs);
  date.setUTCFullYear(date.getUTCFullYear() - LIMITS.maxObservationAgeYears);
  return date;
}

const positionSchema = z
  .object({
    lat: createNumberSchema(-90, 90),
    lng: createNumberSchema(-180, 180),
  })
  .refine(({lat, lng}) => lat !== 0 || lng !== 0, {
    path: ['location'],
    error: 'zero_coordinates',
  });

const observationSchema = z.object({
  observedAt: z.iso
    .datetime({offset: true, error: 'invalid'})
    .refine(
      text => Date.parse(text) <= Date.now() + LIMITS.clockSkewMinutes * 60_000,
      'in_future',
    )
    .refine(
      text => new Date(text) >= getEarliestObservationDate(Date.now()),
      'too_old',
    ),
  accuracyM: createNumberSchema(0, LIMITS.maxAccuracyM).nullish(),
  notes: createTextSchema(0, LIMITS.notesMaxLength),
});

const surveySchema = observationSchema.extend({
  durationMinutes: createIntegerSchema(1, LIMITS.maxSurveyDurationMinutes),
  searcherCount: createIntegerSchema(1, LIMITS.maxSearcherCount),
});

function createDetailSchema(field: DetailField): z.ZodType {
  switch (field.type) {
    case 'choice': {
      const schema = z.enum(field.choices, requireValue('unknown_choice'));
      return field.isRequired ? schema : schema.optional();
    }
    case 'boolean':
      return z.boolean('invalid').optional();
    case 'number': {
      const createSchema =
        field.unit === null ? createIntegerSchema : createNumberSchema;
      return createSchema(field.min, field.max).optional();
    }
  }
}

function createRecordSchema(projectId: ProjectId): z.ZodType {
  const {detailFields, maxCount, speciesIds} = getProject(projectId);
  return observationSchema.extend({
    speciesId: z.enum(speciesIds, 'unknown_choice').nullish(),
    unlistedSpeciesName: createTextSchema(
      0,
      LIMITS.unlistedSpeciesNameMaxLength,
    ).nullish(),
    count: createIntegerSchema(1, maxCount),
    details: z.object(
      Object.fromEntries(
        detailFields.map(field => [field.name, createDetailSchema(field)]),
      ),
    ),
    photoIds: z.array(z.string()).max(LIMITS.maxPhotoCount, 'too_many'),
  });
}

const recordSchemas: Partial<Record<ProjectId, z.ZodType>> = {};

// Building a schema takes milliseconds, and a form with errors validates on every keystroke.
function getRecordSchema(projectId: ProjectId): z.ZodType {
  recordSchemas[projectId] ??= createRecordSchema(projectId);
  return recordSchemas[projectId];
}

export function keepFirstErrorPerField(
  errors: ValidationError[],
): ValidationError[] {
  return errors.filter(
    (error, index) =>
      errors.findIndex(({field}) => field === error.field) === index,
  );
}

function collectErrors(schema: z.ZodType, input: unknown): ValidationError[] {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return issues.map(({path, message}) => ({
    field: path.join('.'),
    code: message as ValidationCode,
  }));
}

export function validatePosition(
  position: UncheckedPosition,
): ValidationError[] {
  return collectErrors(positionSchema, position);
}

function validateGroupSize({
  count,
  details: {groupSize},
}: UncheckedRecord): ValidationError[] {
  return typeof groupSize === 'number' && count !== null && groupSize > count
    ? [{field: 'details.groupSize', code: 'exceeds_count'}]
    : [];
}

export function validateRecordInput(input: UncheckedRecord): ValidationError[] {
  return keepFirstErrorPerField([
    ...collectErrors(getRecordSchema(input.projectId), input),
    ...validatePosition(input),
    ...validateGroupSize(input),
  ]);
}

export function validateSurveyInput(
  input: UncheckedPosition,
): ValidationError[] {
  return keepFirstErrorPerField([
    ...collectErrors(surveySchema, input),
    ...validatePosition(input),
  ]);
}
