import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../stylesheets';
import {AppText} from './AppText';
import {useIsCompact} from './use-is-compact';

export interface LabelledValue {
  label: string;
  value: string;
}

/** The characters that fit a third of a phone's width. */
const MAX_NARROW_VALUE_LENGTH = 11;

/** Over several rows, a long value would push its neighbours out of their columns. */
function needsWideColumns(values: LabelledValue[]): boolean {
  return (
    values.length > 3 &&
    values.some(({value}) => value.length > MAX_NARROW_VALUE_LENGTH)
  );
}

export function ValueGrid({values}: {values: LabelledValue[]}): ReactElement {
  const isCompact = useIsCompact();
  const cellStyle = [
    styles.cell,
    needsWideColumns(values) && styles.wideCell,
    isCompact && styles.fullWidthCell,
  ];
  return (
    <View style={styles.grid}>
      {values.map(({label, value}) => (
        <View key={label} accessible style={cellStyle}>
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
  wideCell: {minWidth: '50%'},
  fullWidthCell: {width: '100%'},
});
