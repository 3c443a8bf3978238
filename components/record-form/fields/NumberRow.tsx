import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {Row} from '../../generic/Row';

const INPUT_WIDTH = 104;
/** Four segments of the minimum target size, with their gaps. */
const MIN_SELECTOR_WIDTH = 212;

interface NumberRowProps {
  /** Sets the number without the keyboard. It wraps when the row is too narrow. */
  selector: ReactNode;
  /** The input. */
  children: ReactNode;
}

export function NumberRow({selector, children}: NumberRowProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <Row gap="md" isWrapping>
      <View style={{width: INPUT_WIDTH * fontScale}}>{children}</View>
      <View style={styles.selector}>{selector}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  selector: {flexBasis: MIN_SELECTOR_WIDTH, flexGrow: 1},
});
