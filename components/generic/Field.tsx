import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {AppText} from './AppText';
import {Column} from './Column';
import {FieldError} from './FieldError';
import {Row} from './Row';

export interface FieldProps {
  label: string;
  /** Short text opposite the label, such as a count. */
  caption?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldLayoutProps extends FieldProps {
  /** For a narrow field whose parent shows `error` at full width. */
  isErrorTextHidden?: boolean;
  children: ReactNode;
}

export function Field({
  label,
  caption,
  hint,
  error,
  style,
  isErrorTextHidden = false,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <Column gap="xs" style={style}>
      <Row isJustified isWrapping>
        <AppText variant="label" color={error ? 'danger' : 'primary'}>
          {label}
        </AppText>
        {caption ? (
          <AppText variant="small" color="muted">
            {caption}
          </AppText>
        ) : null}
      </Row>
      {children}
      {!isErrorTextHidden && <FieldError message={error} />}
      {hint && !error ? (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
