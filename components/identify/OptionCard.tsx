import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Row} from '../generic/Row';
import {SelectionMark} from '../generic/SelectionMark';
import {useIsNarrow} from '../generic/use-is-narrow';
import {OptionFrame} from './OptionFrame';

interface OptionCardProps {
  label: string;
  description?: string;
  /** Shown above the label. */
  picture?: ReactNode;
  /** Shown before the label. */
  thumbnail?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function OptionCard({
  label,
  description,
  picture,
  thumbnail,
  ...frameProps
}: OptionCardProps): ReactElement {
  const isMarkOnPicture = useIsNarrow() && Boolean(picture);
  const mark = <SelectionMark isSelected={frameProps.isSelected} />;
  return (
    <OptionFrame
      {...frameProps}
      aria-label={label}
      accessibilityHint={description}>
      {picture}
      {isMarkOnPicture && <View style={styles.pictureMark}>{mark}</View>}
      <Row style={styles.caption}>
        {thumbnail}
        <Column isFlexible>
          <AppText variant="name">{label}</AppText>
          {description ? (
            <AppText variant="small" color="muted">
              {description}
            </AppText>
          ) : null}
        </Column>
        {!isMarkOnPicture && mark}
      </Row>
    </OptionFrame>
  );
}

const styles = StyleSheet.create({
  pictureMark: {position: 'absolute', right: spacing.sm, top: spacing.sm},
  caption: {
    flexGrow: 1,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
