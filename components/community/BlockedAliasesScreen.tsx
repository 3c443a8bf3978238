import {Fragment} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useGetBlocksQuery,
  useUnblockAliasMutation,
  useUnhideReportsMutation,
} from '../../store/community-moderation-api';
import type {BlockList} from '../../store/community-moderation-api';
import {AppText} from '../generic/AppText';
import {Chip} from '../generic/Chip';
import {Divider} from '../generic/Divider';
import {EmptyState} from '../generic/EmptyState';
import {ErrorState} from '../generic/ErrorState';
import {FieldError} from '../generic/FieldError';
import {LoadingRows} from '../generic/LoadingRows';
import {Row} from '../generic/Row';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {Section} from '../generic/Section';

function BlockedAliases({blocks}: Pick<BlockList, 'blocks'>): ReactElement {
  const {t} = useTranslation();
  const [unblockAlias, {isError}] = useUnblockAliasMutation();
  return (
    <Section title={t('moderation.blocked.aliases')}>
      {isError && <FieldError message={t('moderation.failed')} />}
      {blocks.map(({id, alias}) => (
        <Fragment key={id}>
          <Row isJustified isWrapping>
            <AppText>{alias}</AppText>
            <Chip
              label={t('moderation.blocked.unblock')}
              labelColor="primary"
              accessibilityLabel={t('moderation.blocked.unblockAlias', {alias})}
              onPress={() => unblockAlias(id)}
            />
          </Row>
          <Divider />
        </Fragment>
      ))}
    </Section>
  );
}

function HiddenReports({count}: {count: number}): ReactElement {
  const {t} = useTranslation();
  const [unhideReports, {isError}] = useUnhideReportsMutation();
  return (
    <Section title={t('moderation.blocked.hiddenReports')}>
      {isError && <FieldError message={t('moderation.failed')} />}
      <Row isJustified isWrapping>
        <AppText>{t('community.reportCount', {count})}</AppText>
        <Chip
          label={t('moderation.blocked.showAgain')}
          labelColor="primary"
          onPress={unhideReports}
        />
      </Row>
    </Section>
  );
}

function Exclusions(): ReactElement {
  const {t} = useTranslation();
  const {data, isError, refetch} = useGetBlocksQuery();
  if (data === undefined) {
    return isError ? <ErrorState onRetry={refetch} /> : <LoadingRows />;
  }
  const {blocks, hiddenReportCount} = data;
  if (blocks.length === 0 && hiddenReportCount === 0) {
    return (
      <EmptyState
        scene="all-done"
        title={t('moderation.blocked.emptyTitle')}
        message={t('moderation.blocked.emptyMessage')}
      />
    );
  }
  return (
    <>
      {blocks.length > 0 && <BlockedAliases blocks={blocks} />}
      {hiddenReportCount > 0 && <HiddenReports count={hiddenReportCount} />}
    </>
  );
}

export function BlockedAliasesScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenTitle title={t('moderation.blocked.title')} />
      <Exclusions />
    </Screen>
  );
}
