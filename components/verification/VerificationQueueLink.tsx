import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {countQueuedRecords} from '../../models/verification';
import {useAppSelector} from '../../store/hooks';
import {selectIsVerifier} from '../../store/selectors';
import {useCountQueueQuery} from '../../store/verification-api';
import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';

/** Renders nothing unless the user is a verifier. */
export function VerificationQueueLink(): ReactElement | null {
  return useAppSelector(selectIsVerifier) ? <QueueLink /> : null;
}

function QueueLink(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {data} = useCountQueueQuery();
  const count = data && countQueuedRecords(data.groups);

  return (
    <Touchable
      onPress={() => navigation.navigate('VerificationQueue')}
      style={styles.link}>
      <View style={styles.emblem}>
        <Icon source={ShieldCheck} size={24} color="onNavigation" />
      </View>
      <Column isFlexible>
        <AppText variant="name">{t('verification.title')}</AppText>
        {count !== undefined && (
          <AppText variant="small" color="muted">
            {count === 0
              ? t('verification.queue.emptyTitle')
              : t('verification.waiting', {count})}
          </AppText>
        )}
      </Column>
      <Icon source={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  link: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.panel,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  emblem: {
    backgroundColor: colors.navigationBackground,
    borderRadius: radii.round,
    padding: 10,
  },
}));
