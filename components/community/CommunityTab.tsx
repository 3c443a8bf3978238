import type {ReactElement} from 'react';

import {Screen} from '../generic/Screen';

export function CommunityTab(): ReactElement {
  return <Screen />;
}
