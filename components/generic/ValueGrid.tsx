import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../stylesheets';
import {AppText} from './AppText';
import {useIsCompact} from './use-is-compact';

export interface LabelledValue {
  label: string;
  value: string;
}

export function ValueGrid({values}: {values: LabelledValue[]}): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.grid}>
      {values.map(({label, value}) => (
        <View
          key={label}
          accessible
          style={isCompact ? styles.fullWidthCell : styles.cell}>
          <AppText variant="label" color="primary">
            {label}
          </AppText>
          <AppText variant="value">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md},
  cell: {maxWidth: '100%', minWidth: '33.3%', paddingRight: spacing.md},
  fullWidthCell: {width: '100%'},
});
