import type {ReactElement} from 'react';
import {get, useFormState} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {Column} from '../../generic/Column';
import {FieldError} from '../../generic/FieldError';
import {Row} from '../../generic/Row';
import {useIsNarrow} from '../../generic/use-is-narrow';
import {useFormController} from '../form-context';
import type {FieldName} from '../form-context';
import {useErrorText} from '../use-error-text';
import type {ErrorOptions} from '../use-error-text';
import {CountField} from './CountField';
import type {CountFieldProps} from './CountField';
import {TIME_ERROR_OPTIONS, TimeField} from './TimeField';

function RowError({
  name,
  ...options
}: ErrorOptions & {name: FieldName}): ReactElement {
  const {control} = useFormController().methods;
  const {errors} = useFormState({control, name, exact: true});
  return <FieldError message={useErrorText(get(errors, name), options)} />;
}

/** Side by side with full-width error messages, or stacked in a narrow window. */
export function CountAndTimeFields(countProps: CountFieldProps): ReactElement {
  const {name, min, max} = countProps;
  if (useIsNarrow()) {
    return (
      <Column gap="lg">
        <CountField {...countProps} />
        <TimeField />
      </Column>
    );
  }
  return (
    <Column gap="xs">
      <Row gap="md" style={styles.row}>
        <Column isFlexible>
          <CountField {...countProps} isErrorTextHidden />
        </Column>
        <Column isFlexible>
          <TimeField isErrorTextHidden />
        </Column>
      </Row>
      <RowError name={name} valueType="count" min={min} max={max} />
      <RowError name="observedAt" {...TIME_ERROR_OPTIONS} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
});
