import type {ReactElement} from 'react';

import {Screen} from '../generic/Screen';

export function CardsTab(): ReactElement {
  return <Screen />;
}
