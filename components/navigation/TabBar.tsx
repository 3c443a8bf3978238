import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import PlayingCardsFan from 'lucide-react-native/icons/playing-cards-fan';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import type {ViewProps} from 'react-native';

import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import type {TabParamList} from './routes';

const TABS = {
  Home: {icon: House, labelKey: 'common.tabs.home'},
  Identify: {icon: ScanSearch, labelKey: 'common.tabs.identify'},
  Community: {icon: MapIcon, labelKey: 'common.tabs.community'},
  Logbook: {icon: NotebookText, labelKey: 'common.tabs.logbook'},
  Cards: {icon: PlayingCardsFan, labelKey: 'common.tabs.cards'},
} as const;

// iOS has no trait for the roles `tablist` and `tab`; VoiceOver derives both from `tabbar`.
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? {accessibilityRole: 'tabbar'} : {role: 'tablist'};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      {...ROLE_PROPS}
      collapsable={false}
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const {icon, labelKey} = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const selectTab = (): void => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(route.name);
        };
        // Five labels cannot grow with the text size; iOS magnifies one on a long press instead.
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(labelKey)}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={selectTab}
            style={styles.tab}>
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                source={icon}
                size={22}
                color={isSelected ? 'navigationBackground' : 'onNavigation'}
              />
            </View>
            <AppText
              variant="caption"
              color="onNavigation"
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.label}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    backgroundColor: colors.navigationBackground,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
  // A long label takes width from the short ones, so that it fits 320 dp.
  tab: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 2,
    paddingBottom: spacing.xs,
    paddingTop: spacing.sm,
  },
  label: {marginHorizontal: 2},
  pill: {
    alignItems: 'center',
    backgroundColor: colors.navigationBackground,
    borderRadius: radii.card,
    height: 32,
    justifyContent: 'center',
    width: 52,
  },
  selectedPill: {backgroundColor: colors.onNavigation},
}));
