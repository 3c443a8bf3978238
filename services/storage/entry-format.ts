import {z} from 'zod';

import {PROJECT_IDS} from '../../models/catalog';
import type {Entry} from '../../models/entry';
import type {EntryForm} from '../../models/form-types';
import {defineFormat} from './stored-document';

const observationSchema = z.object({observedAt: z.string(), notes: z.string()});
const projectFields = {projectId: z.enum(PROJECT_IDS), details: z.object({})};

const serverRecordSchema = z.union([
  observationSchema.extend({...projectFields, photoIds: z.array(z.string())}),
  observationSchema.extend({durationMinutes: z.number()}),
]);

const formSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('record'),
    id: z.string(),
    values: observationSchema.extend({
      ...projectFields,
      count: z.string(),
      unlistedSpeciesName: z.string(),
      originalDetails: z.object({}),
      photos: z.array(z.object({id: z.string()})),
    }),
  }),
  z.object({
    kind: z.literal('survey'),
    id: z.string(),
    values: observationSchema.extend({
      durationMinutes: z.string(),
      searcherCount: z.string(),
    }),
  }),
]);

const entrySchema = z.object({
  id: z.string(),
  serverRecord: serverRecordSchema.nullable(),
  draft: formSchema.nullable(),
  pendingChange: z
    .discriminatedUnion('type', [
      z.object({type: z.literal('delete')}),
      z.object({
        type: z.literal('save'),
        uploadedPhotoIds: z.array(z.string()),
        failureCountByPhotoId: z.object({}),
      }),
    ])
    .nullable(),
  fieldErrors: z.array(z.object({})),
});

// A change to `Entry` appends an upgrade step here; a change to `EntryForm`, one to each list.
export const ENTRY_FORMAT = defineFormat<Entry>(entrySchema, []);
export const FORM_FORMAT = defineFormat<EntryForm>(formSchema, []);
