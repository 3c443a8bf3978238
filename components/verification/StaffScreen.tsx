import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../store/hooks';
import {selectIsVerifier} from '../../store/selectors';
import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {EmptyState} from '../generic/EmptyState';
import {Icon} from '../generic/Icon';
import {Row} from '../generic/Row';
import {Screen} from '../generic/Screen';
import {useIsNarrow} from '../generic/use-is-narrow';

function StaffBadge(): ReactElement {
  const {t} = useTranslation();
  const hasLabel = !useIsNarrow();
  return (
    <Row gap="xs" style={useStyles().badge}>
      <Icon source={ShieldCheck} size={14} color="onNavigation" />
      {hasLabel && (
        <AppText
          variant="caption"
          font="bold"
          color="onNavigation"
          allowFontScaling={false}
          numberOfLines={1}>
          {t('verification.staff')}
        </AppText>
      )}
    </Row>
  );
}

/** A screen that withdraws its content as soon as the user loses the verifier role. */
export function StaffScreen(
  props: ComponentProps<typeof Screen>,
): ReactElement {
  const {t} = useTranslation();
  return useAppSelector(selectIsVerifier) ? (
    <Screen {...props} headerAccessory={<StaffBadge />} />
  ) : (
    <Screen>
      <EmptyState
        scene="empty-sea"
        title={t('verification.staffOnly.title')}
        message={t('verification.staffOnly.message')}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  badge: {
    backgroundColor: colors.primaryDark,
    borderRadius: radii.round,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
}));
