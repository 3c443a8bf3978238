import MapIcon from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  MAX_COMPACT_FONT_SCALE,
  createThemedStyles,
  spacing,
  useTheme,
} from '../../stylesheets';
import {usePlatformComponents} from '../platform-components';
import type {MapProps} from '../platform-components';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Fills its parent with the themed map, or with a notice in a build without one. */
export function AppMap(
  mapProps: Omit<MapProps, 'isDark' | 'style'>,
): ReactElement {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const styles = useStyles();
  const {Map: PlatformMap} = usePlatformComponents();
  if (PlatformMap === null) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.notice]}>
        <Icon source={MapIcon} size={24} color="muted" />
        <AppText
          variant="small"
          color="muted"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('map.unavailable')}
        </AppText>
      </View>
    );
  }
  return (
    <PlatformMap
      {...mapProps}
      isDark={isDark}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  notice: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
