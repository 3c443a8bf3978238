import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {spacing, useTheme} from '../../stylesheets';
import type {Tone} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Banner, MAX_FULL_WIDTH_FONT_SCALE} from '../generic/Banner';
import {Column} from '../generic/Column';
import type {IconSource} from '../generic/Icon';
import {Row} from '../generic/Row';
import {Touchable} from '../generic/Touchable';
import {useIsCompact} from '../generic/use-is-compact';

interface ActionBannerProps {
  tone: Tone;
  icon: IconSource;
  title?: string;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

/** A full-width banner with one action beside its text, or under it at large text sizes. */
export function ActionBanner({
  actionLabel,
  onPress,
  ...bannerProps
}: ActionBannerProps): ReactElement {
  const {tints} = useTheme();
  const isCompact = useIsCompact();
  const action = (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <AppText
        variant="label"
        font="bold"
        maxFontSizeMultiplier={MAX_FULL_WIDTH_FONT_SCALE}
        color={bannerProps.tone}
        style={styles.actionLabel}>
        {actionLabel}
      </AppText>
    </Touchable>
  );
  return (
    <Row style={[styles.row, {backgroundColor: tints[bannerProps.tone]}]}>
      <Column isFlexible>
        <Banner {...bannerProps} isFullWidth>
          {isCompact && action}
        </Banner>
      </Column>
      {!isCompact && action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {columnGap: 0},
  action: {justifyContent: 'center', paddingRight: spacing.gutter},
  actionLabel: {textDecorationLine: 'underline'},
});
