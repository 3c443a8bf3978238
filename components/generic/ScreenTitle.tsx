import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {MIN_TARGET_SIZE, spacing} from '../../stylesheets';
import {AppText} from './AppText';
import {Badge} from './Badge';
import {Row} from './Row';
import {useFormatters} from './use-formatters';

interface ScreenTitleProps {
  title: string;
  count?: number;
  /** What screen readers say for `count`, when the title does not name what is counted. */
  countLabel?: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function ScreenTitle({
  title,
  count,
  countLabel,
  children,
}: ScreenTitleProps): ReactElement {
  const {formatNumber} = useFormatters();
  return (
    <Row isJustified isWrapping style={styles.row}>
      <Row style={styles.title}>
        <AppText role="heading" variant="title" color="primary">
          {title}
        </AppText>
        {count !== undefined && (
          <Badge label={formatNumber(count)} accessibilityLabel={countLabel} />
        )}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The title is at the same height with or without a control beside it.
  row: {
    alignContent: 'center',
    marginVertical: -spacing.xs,
    minHeight: MIN_TARGET_SIZE,
  },
  title: {paddingVertical: spacing.xs},
});
