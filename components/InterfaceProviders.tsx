import {useMemo} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {useAppSelector} from '../store/hooks';
import {selectLanguage, selectLanguageTag} from '../store/selectors';
import {
  ThemeContext,
  createThemedStyles,
  darkTheme,
  lightTheme,
} from '../stylesheets';
import {createI18n} from '../translation';
import {CrashScreen} from './generic/CrashScreen';
import {DialogProvider} from './generic/DialogProvider';
import {ToastProvider} from './generic/ToastProvider';
import {
  ReducedMotionContext,
  useSystemReducedMotion,
} from './generic/use-reduced-motion';

/** The error boundary is below the services, so drafts and uploads outlive a rendering error. */
export function InterfaceProviders({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const isMotionReduced = useSystemReducedMotion();
  const language = useAppSelector(selectLanguage);
  const languageTag = useAppSelector(selectLanguageTag);
  const i18n = useMemo(
    () => createI18n(language, languageTag),
    [language, languageTag],
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <ReducedMotionContext value={isMotionReduced}>
            <I18nextProvider i18n={i18n}>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <ToastProvider>
                  <DialogProvider>{children}</DialogProvider>
                </ToastProvider>
              </ErrorBoundary>
            </I18nextProvider>
          </ReducedMotionContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  root: {backgroundColor: colors.navigationBackground, flex: 1},
}));
