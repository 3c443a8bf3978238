import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {radii, spacing, useTheme} from '../../stylesheets';
import type {Tone} from '../../stylesheets';
import {AppText} from './AppText';
import {Column} from './Column';
import type {IconSource} from './Icon';
import {LeadingIcon} from './LeadingIcon';
import {Row} from './Row';
import {useAnnouncement} from './use-announcement';

/** A full-width banner does not scroll, so it must leave room for a field above the keyboard. */
export const MAX_FULL_WIDTH_FONT_SCALE = 1.3;

interface BannerProps {
  icon: IconSource;
  /** A bold sentence before `message`. */
  title?: string;
  message: string;
  tone?: Tone;
  /** Square corners, for use directly under the header. */
  isFullWidth?: boolean;
  /** Reads `message` to screen reader users. On a phone, the roles `alert` and `status` do not. */
  isAnnounced?: boolean;
  /** Actions, shown under the text. */
  children?: ReactNode;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  isFullWidth = false,
  isAnnounced = false,
  children,
}: BannerProps): ReactElement {
  const {tints} = useTheme();
  const maxFontScale = isFullWidth ? MAX_FULL_WIDTH_FONT_SCALE : undefined;
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <Column
      gap="sm"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        styles.banner,
        !isFullWidth && styles.rounded,
        {backgroundColor: tints[tone]},
      ]}>
      <Row>
        <LeadingIcon
          source={icon}
          size={18}
          color={tone}
          maxFontScale={maxFontScale}
        />
        <AppText
          variant="small"
          color={tone}
          maxFontSizeMultiplier={maxFontScale}>
          {title ? (
            <AppText
              variant="small"
              font="bold"
              maxFontSizeMultiplier={maxFontScale}
              color={tone}>{`${title} `}</AppText>
          ) : null}
          {message}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: spacing.gutter, paddingVertical: 10},
  rounded: {borderRadius: radii.input, paddingHorizontal: spacing.md},
});
