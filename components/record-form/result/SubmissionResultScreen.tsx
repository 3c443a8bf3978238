import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useAppSelector} from '../../../store/hooks';
import {selectLogbookItem} from '../../../store/logbook-selectors';
import {ThemeContext, lightTheme, spacing} from '../../../stylesheets';
import {CardReveal} from '../../cards/CardReveal';
import {useCardReveal} from '../../cards/use-card-reveal';
import type {ButtonProps} from '../../generic/Button';
import {ButtonRow} from '../../generic/ButtonRow';
import type {ScreenProps} from '../../navigation/routes';
import {usePlatformComponents} from '../../platform-components';
import {SearchButtons} from './SearchButtons';
import {StatusHeader} from './StatusHeader';
import {selectSubmissionStatus} from './submission-status';
import {SubmissionSummary} from './SubmissionSummary';

const BACKGROUND_COLORS = [
  lightTheme.colors.navigationBackground,
  lightTheme.colors.primaryDark,
];
const DOUBLE_TAP_INTERVAL_MS = 350;

/** False at first: the footer appears where Submit was, and must not receive its second tap. */
function useDoubleTapGuard(): boolean {
  const [isInteractive, setIsInteractive] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsInteractive(true),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return isInteractive;
}

export function SubmissionResultScreen({
  navigation,
  route,
}: ScreenProps<'SubmissionResult'>): ReactElement {
  const {entryId} = route.params;
  const {t} = useTranslation();
  const {Gradient} = usePlatformComponents();
  const isFocused = useIsFocused();
  const item = useAppSelector(state => selectLogbookItem(state, entryId));
  const status = useAppSelector(state =>
    selectSubmissionStatus(state, entryId),
  );
  const reveal = useCardReveal();
  const isInteractive = useDoubleTapGuard();

  useEffect(() => {
    if (status === null && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, status]);

  function getPrimaryAction(): ButtonProps {
    if (reveal?.hasNextCard) {
      return {label: t('cards.reveal.next'), onPress: reveal.dismissCard};
    }
    if (status === 'refused') {
      const routeName = item?.kind === 'survey' ? 'SurveyForm' : 'RecordForm';
      return {
        label: t('recordForm.result.correct'),
        onPress: () => navigation.replace(routeName, {entryId}),
      };
    }
    if (status === 'signedOut') {
      const recordIntent =
        item?.kind === 'record' ? {form: {entryId}} : undefined;
      return {
        label: t('onboarding.signIn'),
        onPress: () => navigation.navigate('SignIn', {recordIntent}),
      };
    }
    return {
      label: t('recordForm.result.logbook'),
      onPress: () => navigation.popTo('Tabs', {screen: 'Logbook'}),
    };
  }

  // The screen is deep blue with white surfaces in both themes.
  return (
    <ThemeContext value={lightTheme}>
      <Gradient colors={BACKGROUND_COLORS} style={styles.screen}>
        <SafeAreaView style={styles.screen}>
          <ScrollView contentContainerStyle={styles.content}>
            {status && <StatusHeader status={status} item={item} />}
            {reveal ? (
              <CardReveal reveal={reveal} />
            ) : (
              item && <SubmissionSummary item={item} />
            )}
            {item && status !== 'refused' && <SearchButtons item={item} />}
          </ScrollView>
          <View style={[styles.footer, !isInteractive && styles.inactive]}>
            <ButtonRow
              secondary={{
                variant: 'inverse',
                label: t('common.tabs.home'),
                onPress: () => navigation.popTo('Tabs', {screen: 'Home'}),
              }}
              primary={getPrimaryAction()}
            />
          </View>
        </SafeAreaView>
      </Gradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    overflow: 'hidden',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  footer: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
  inactive: {pointerEvents: 'none'},
});
