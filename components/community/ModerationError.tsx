import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {FieldError} from '../generic/FieldError';

/** Why a report could not be reported, hidden or blocked. */
export function ModerationError({
  error,
}: {
  error: {code?: string};
}): ReactElement {
  const {t} = useTranslation();
  const cause = error.code === 'not_found' ? 'unavailable' : 'failed';
  return <FieldError message={t(`moderation.${cause}`)} />;
}
