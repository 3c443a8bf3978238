import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import type {spacing} from '../../stylesheets';
import {Column} from './Column';
import {Row} from './Row';
import {useIsCompact} from './use-is-compact';

/** Fits a long word, such as "Kleingefleckter", at the default text size. */
const MIN_TEXT_WIDTH = 120;

interface MediaRowProps {
  picture: ReactNode;
  /** Between the lines of `children`. */
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** Fills a row with a picture and text. Large text moves under the picture when it needs the width. */
export function MediaRow({
  picture,
  gap,
  children,
}: MediaRowProps): ReactElement {
  const isCompact = useIsCompact();
  const {fontScale} = useWindowDimensions();
  const flexBasis = isCompact ? MIN_TEXT_WIDTH * fontScale : 0;
  return (
    <Row gap="md" isWrapping={isCompact} style={styles.row}>
      {picture}
      <Column gap={gap} style={[styles.text, {flexBasis}]}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1},
  text: {flexGrow: 1, flexShrink: 1},
});
