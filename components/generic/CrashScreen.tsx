import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../stylesheets';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom},
        ]}>
        <EmptyState
          scene="offline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}>
          <Button label={t('common.retry')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {backgroundColor: colors.navigationBackground, flex: 1},
  content: {backgroundColor: colors.background, flexGrow: 1},
}));
