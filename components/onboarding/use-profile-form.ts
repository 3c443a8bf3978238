import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import type {Control} from 'react-hook-form';
import type {z} from 'zod';

import type {User} from '../../models/api-types';
import {
  createProfileFormValues,
  profileFormSchema,
} from '../../models/profile-form';
import type {ProfileFormValues} from '../../models/profile-form';
import {RequestError} from '../../services/api/request-error';
import {useServices} from '../../store/hooks';

const TEXT_FIELDS = ['alias', 'contactEmail'] as const;

export interface ProfileForm {
  control: Control<
    ProfileFormValues,
    unknown,
    z.output<typeof profileFormSchema>
  >;
  isDirty: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  saveProfile(): Promise<void>;
}

export function useProfileForm(user: User, onSaved: () => void): ProfileForm {
  const {auth} = useServices();
  const {control, formState, handleSubmit, setError} = useForm({
    defaultValues: createProfileFormValues(user),
    resolver: zodResolver(profileFormSchema),
  });

  function showServerError(error: unknown): void {
    const fieldErrors =
      (error instanceof RequestError && error.response?.body.fieldErrors) || [];
    const invalidField = TEXT_FIELDS.find(name =>
      fieldErrors.some(({field}) => field === name),
    );
    setError(invalidField ?? 'root', {type: 'server'});
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    hasSaveFailed: formState.errors.root !== undefined,
    saveProfile: handleSubmit(profile =>
      auth.updateProfile(profile).then(onSaved, showServerError),
    ),
  };
}
