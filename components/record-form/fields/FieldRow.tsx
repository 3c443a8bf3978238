import {Children} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Column} from '../../generic/Column';
import {Row} from '../../generic/Row';
import {useIsCompact} from '../../generic/use-is-compact';

/** Fields of equal width side by side, or stacked when the text is large. */
export function FieldRow({children}: {children: ReactNode}): ReactElement {
  if (useIsCompact()) {
    return <Column gap="lg">{children}</Column>;
  }
  return (
    <Row gap="md" style={styles.row}>
      {Children.map(children, child => (
        <Column isFlexible>{child}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
});
