import type {ReactElement} from 'react';

import {Screen} from '../generic/Screen';

export function IdentifyTab(): ReactElement {
  return <Screen />;
}
