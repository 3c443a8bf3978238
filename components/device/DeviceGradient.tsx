import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type {GradientProps} from '../platform-components';

export function DeviceGradient(props: GradientProps): ReactElement {
  return <LinearGradient {...props} />;
}
