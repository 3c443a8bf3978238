import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../../stylesheets';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  divider: {backgroundColor: colors.divider, height: 1},
}));
