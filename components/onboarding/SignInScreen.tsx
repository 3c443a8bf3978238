import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import LogoMark from '../../assets/icons/logo-mark.svg';
import {sceneImages} from '../../assets/images/scenes.generated';
import {isConnectionError} from '../../services/api/request-error';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectIsConnected} from '../../store/selectors';
import {
  MAX_COMPACT_FONT_SCALE,
  ThemeContext,
  createThemedStyles,
  lightTheme,
  spacing,
} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {Icon} from '../generic/Icon';
import type {ScreenProps} from '../navigation/routes';
import {usePlatformComponents} from '../platform-components';
import {createResetAction} from './navigation-actions';

type SignInFailure = 'unreachable' | 'signInFailed';

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {Image} = usePlatformComponents();
  const {auth, settings} = useServices();
  const isConnected = useAppSelector(selectIsConnected);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [lastFailure, setLastFailure] = useState<SignInFailure | null>(null);
  const failure = isConnected ? lastFailure : 'unreachable';
  const recordIntent = route.params?.recordIntent;

  async function signIn(): Promise<void> {
    setIsSigningIn(true);
    try {
      const user = await auth.signIn();
      if (user === null) {
        return;
      }
      settings.updateSettings({hasSeenWelcome: true});
      if (user.alias === null) {
        navigation.reset({
          routes: [{name: 'ProfileSetup', params: route.params}],
        });
      } else {
        navigation.dispatch(createResetAction('Home', route.params));
      }
    } catch (error) {
      setLastFailure(isConnectionError(error) ? 'unreachable' : 'signInFailed');
    } finally {
      setIsSigningIn(false);
    }
  }

  function continueSignedOut(): void {
    settings.updateSettings({hasSeenWelcome: true});
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.dispatch(createResetAction('Home'));
    }
  }

  return (
    <SafeAreaView style={styles.screen}>
      <Image
        source={sceneImages['sign-in'].full}
        contentFit="cover"
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
      />
      {/* The picture is the same in both themes. */}
      <ThemeContext value={lightTheme}>
        <ScrollView contentContainerStyle={styles.content}>
          <Column gap="xs" style={styles.brand}>
            <Icon source={LogoMark} size={76} color="onNavigation" />
            <AppText role="heading" variant="display" color="onNavigation">
              {t('common.appName')}
            </AppText>
            <AppText
              variant="section"
              font="regular"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              color="onNavigation"
              isCentered>
              {t(
                recordIntent ? 'onboarding.recordPrompt' : 'onboarding.tagline',
              )}
            </AppText>
          </Column>
          <View style={styles.mascotFrame}>
            <Image
              source={sceneImages.mascot.full}
              contentFit="contain"
              style={styles.mascot}
            />
          </View>
          {failure && (
            <Banner
              isAnnounced
              icon={CloudOff}
              message={t(`onboarding.${failure}`)}
            />
          )}
          <Button
            label={t('onboarding.signIn')}
            isBusy={isSigningIn}
            onPress={signIn}
          />
          {failure && recordIntent && (
            <Button
              variant="tonal"
              label={t('onboarding.saveDraft')}
              onPress={() =>
                navigation.dispatch(createResetAction('Home', route.params))
              }
            />
          )}
          <Button
            variant="inverse"
            label={t('onboarding.continueSignedOut')}
            isDisabled={isSigningIn}
            onPress={continueSignedOut}
          />
          <AppText variant="small" color="onNavigation" isCentered>
            {t('onboarding.accountNote')}
          </AppText>
        </ScrollView>
      </ThemeContext>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {backgroundColor: colors.navigationBackground, flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  brand: {alignItems: 'center', paddingHorizontal: spacing.lg, paddingTop: 44},
  mascotFrame: {flexGrow: 1, minHeight: 100},
  mascot: {height: '72%', position: 'absolute', width: '100%'},
}));
