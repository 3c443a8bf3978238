import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LIMITS} from '../../../models/catalog';
import {countCodePoints} from '../../../models/validation';
import {TextField} from '../../generic/TextField';
import {useFormField} from '../use-form-field';

const COUNTER_THRESHOLD = 0.8;

export function NotesField(): ReactElement {
  const {t} = useTranslation();
  const max = LIMITS.notesMaxLength;
  const field = useFormField('notes', {valueType: 'text', max});
  const length = countCodePoints(field.value.trim());
  // The input has no maxLength, which would silently truncate pasted text.
  return (
    <View {...field.containerProps}>
      <TextField
        {...field.focusProps}
        multiline
        label={t('records.fields.notes')}
        caption={
          length > max * COUNTER_THRESHOLD
            ? t('recordForm.usage', {used: length, max})
            : undefined
        }
        placeholder={t('recordForm.notesPlaceholder')}
        error={field.error}
        value={field.value}
        onChangeText={field.changeValue}
      />
    </View>
  );
}
