import type {ReactElement} from 'react';

import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {ScreenTitle} from '../generic/ScreenTitle';

export function ListHeading({
  title,
  hint,
}: {
  title: string;
  hint: string;
}): ReactElement {
  return (
    <Column>
      <ScreenTitle title={title} />
      <AppText variant="small" color="muted">
        {hint}
      </AppText>
    </Column>
  );
}
