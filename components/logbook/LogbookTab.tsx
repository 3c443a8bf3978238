import type {ReactElement} from 'react';

import {Screen} from '../generic/Screen';

export function LogbookTab(): ReactElement {
  return <Screen />;
}
