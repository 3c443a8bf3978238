import {z} from 'zod';

import type {User} from './api-types';
import {LIMITS} from './catalog';
import {createTextSchema} from './validation';

const EMAIL_ADDRESS = /^[^\s@,;<>]+@[^\s@.,;<>]+(\.[^\s@.,;<>]+)+$/;

/** Its output is the argument of `updateProfile`. */
export const profileFormSchema = z.object({
  alias: createTextSchema(LIMITS.aliasMinLength, LIMITS.aliasMaxLength),
  contactEmail: createTextSchema(0, LIMITS.emailMaxLength)
    .refine(text => text === '' || EMAIL_ADDRESS.test(text), 'invalid')
    .transform(text => text || null),
  homeRegionId: z.string().nullable(),
  showAlias: z.boolean(),
});

export type ProfileFormValues = z.input<typeof profileFormSchema>;

export function createProfileFormValues(user: User): ProfileFormValues {
  return {
    alias: user.alias ?? '',
    contactEmail: user.contactEmail ?? '',
    homeRegionId: user.homeRegionId,
    showAlias: user.showAlias,
  };
}
