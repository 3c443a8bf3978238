import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {LIMITS} from '../../models/catalog';
import {REGION_IDS} from '../../models/regions';
import {PickerField} from '../generic/PickerField';
import {SwitchRow} from '../generic/SwitchRow';
import {TextField} from '../generic/TextField';
import {useRegionName} from '../species-guide/use-region-name';
import type {ProfileForm} from './use-profile-form';

export function ProfileFields({
  control,
}: Pick<ProfileForm, 'control'>): ReactElement {
  const {t} = useTranslation(undefined, {keyPrefix: 'onboarding.fields'});
  const getRegionName = useRegionName();
  const regionOptions = [...REGION_IDS, 'elsewhere'].map(id => ({
    value: id,
    label: getRegionName(id),
  }));
  return (
    <>
      <Controller
        control={control}
        name="alias"
        render={({field, fieldState}) => (
          <TextField
            ref={field.ref}
            label={t('alias')}
            hint={t('aliasHint')}
            error={
              fieldState.error &&
              t('aliasError', {
                min: LIMITS.aliasMinLength,
                max: LIMITS.aliasMaxLength,
              })
            }
            autoCapitalize="none"
            autoCorrect={false}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="contactEmail"
        render={({field, fieldState}) => (
          <TextField
            ref={field.ref}
            label={t('contactEmail')}
            caption={t('optional')}
            hint={t('contactEmailHint')}
            error={fieldState.error && t('contactEmailError')}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="homeRegionId"
        render={({field}) => (
          <PickerField
            label={t('homeRegion')}
            placeholder={t('homeRegionPlaceholder')}
            options={regionOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="showAlias"
        render={({field}) => (
          <SwitchRow
            label={t('showAlias')}
            description={t('showAliasHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
