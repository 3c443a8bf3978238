import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {use} from 'react';
import type {ReactElement, ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, spacing} from '../../stylesheets';
import {AppHeader} from './AppHeader';
import {useIsCompact} from './use-is-compact';

interface ScreenProps {
  /** `padded` and `edgeToEdge` scroll; `fixed` leaves scrolling to a list or map. */
  layout?: 'padded' | 'edgeToEdge' | 'fixed';
  /** Replaces the header's default back action, and shows the button on a tab too. */
  onBack?: () => void;
  headerAccessory?: ReactNode;
  /** Stays under the header. */
  banner?: ReactNode;
  /** Stays above the keyboard, tab bar and home indicator. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  layout = 'padded',
  onBack,
  headerAccessory,
  banner,
  footer,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  // At large text sizes, a fixed footer and the keyboard would leave no room for the content.
  const isFooterScrolling = useIsCompact() && layout !== 'fixed';
  const footerView = footer && <View style={styles.footer}>{footer}</View>;
  return (
    // The keyboard covers the home indicator, so its inset is not added twice.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <AppHeader isTab={isTab} onBack={onBack} accessory={headerAccessory} />
      {banner}
      {layout === 'fixed' ? (
        <View style={styles.fixedContent}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}>
          <View
            style={[
              styles.scrollContent,
              layout === 'padded' && styles.padded,
            ]}>
            {children}
          </View>
          {isFooterScrolling && footerView}
        </ScrollView>
      )}
      {!isFooterScrolling && footerView}
      <View style={{height: bottomInset}} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {backgroundColor: colors.background, flex: 1},
  fixedContent: {flex: 1},
  scrollContent: {flexGrow: 1},
  padded: {gap: spacing.lg, padding: spacing.gutter},
  footer: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));
