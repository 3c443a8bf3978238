import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Restriction} from '../../models/verification';
import {
  useDeleteRestrictionMutation,
  useListRestrictionsInfiniteQuery,
} from '../../store/verification-api';
import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Divider} from '../generic/Divider';
import {EmptyState} from '../generic/EmptyState';
import {Icon} from '../generic/Icon';
import {ProjectLabel} from '../generic/ProjectLabel';
import {Row} from '../generic/Row';
import {useToast} from '../generic/ToastProvider';
import {ErrorBanner} from './ErrorBanner';
import {ListHeading} from './ListHeading';
import {PagedList} from './PagedList';
import {RecordLinkRow} from './RecordLinkRow';
import {RestrictionBadge} from './RestrictionBadge';
import {ReversibleRow} from './ReversibleRow';
import {StaffScreen} from './StaffScreen';
import {Timestamp} from './Timestamp';
import {useInputDelay} from './use-input-delay';
import {useRecorderName} from './use-recorder-name';

function RestrictionSummary({
  restriction: {record, recorder, createdAt},
}: {
  restriction: Restriction;
}): ReactElement {
  const styles = useStyles();
  const recorderName = useRecorderName()(recorder);
  const status = (
    <Row isWrapping>
      <RestrictionBadge type={record ? 'removed' : 'suspended'} />
      <Timestamp instant={createdAt} />
    </Row>
  );

  return record ? (
    <RecordLinkRow record={record}>
      <ProjectLabel projectId={record.projectId} label={recorderName} />
      {status}
    </RecordLinkRow>
  ) : (
    <Row gap="md" accessible style={styles.suspension}>
      <View style={styles.picture}>
        <Icon source={UserX} size={24} color="muted" />
      </View>
      <Column gap="xs" isFlexible>
        <AppText variant="name">{recorderName}</AppText>
        {status}
      </Column>
    </Row>
  );
}

export function RestrictionsScreen(): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const query = useListRestrictionsInfiniteQuery();
  const [deleteRestriction, {error, isLoading}] =
    useDeleteRestrictionMutation();
  const isDelayed = useInputDelay(isLoading || query.data);
  // A missing restriction has been reversed by another verifier.
  const hasFailed = error !== undefined && error.code !== 'not_found';

  async function reverseRestriction({id}: Restriction): Promise<void> {
    if (!(await deleteRestriction(id)).error) {
      showToast(t('verification.restrictions.restored'));
    }
  }

  return (
    <StaffScreen
      layout="fixed"
      banner={hasFailed && <ErrorBanner message={t('verification.failed')} />}>
      <PagedList
        query={query}
        items={query.data?.pages.flatMap(page => page.restrictions)}
        header={
          <ListHeading
            title={t('verification.restrictions.title')}
            hint={t('verification.restrictions.hint')}
          />
        }
        emptyState={
          <EmptyState
            scene="empty-sea"
            title={t('verification.restrictions.emptyTitle')}
            message={t('verification.restrictions.emptyMessage')}
          />
        }
        ItemSeparatorComponent={Divider}
        renderItem={({item}) => (
          <ReversibleRow
            actionLabel={t('verification.restrictions.restore')}
            isDisabled={isLoading || isDelayed}
            onReverse={() => reverseRestriction(item)}>
            <RestrictionSummary restriction={item} />
          </ReversibleRow>
        )}
      />
    </StaffScreen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  suspension: {paddingVertical: 10},
  picture: {
    backgroundColor: colors.surface,
    borderRadius: radii.input,
    padding: spacing.lg,
  },
}));
