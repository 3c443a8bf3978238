import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {CARDS} from '../../models/catalog';
import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/selectors';
import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {Panel} from '../generic/Panel';
import {ProgressBar} from '../generic/ProgressBar';
import {ScreenTitle} from '../generic/ScreenTitle';
import {useStartRecord} from '../onboarding/use-start-record';
import {TILE_MARGIN} from './CardTile';

export function CollectionHeader({
  unlockedCount,
}: {
  unlockedCount: number;
}): ReactElement {
  const {t} = useTranslation();
  const startRecord = useStartRecord();
  const user = useAppSelector(selectUser);
  return (
    <Column gap="sm" style={styles.header}>
      <ScreenTitle title={t('cards.title')}>
        <AppText color="muted">
          <Trans
            t={t}
            i18nKey="cards.unlockedCount"
            values={{unlocked: unlockedCount, total: CARDS.length}}
            components={{count: <AppText variant="headline" />}}
          />
        </AppText>
      </ScreenTitle>
      <ProgressBar
        label={t('cards.unlocked')}
        value={unlockedCount}
        max={CARDS.length}
      />
      {unlockedCount === 0 && (
        <Panel style={styles.prompt}>
          <AppText isCentered>
            {t(user ? 'cards.empty' : 'cards.signedOut')}
          </AppText>
          <Button
            icon={Plus}
            label={t('home.recordFind')}
            onPress={startRecord}
          />
        </Panel>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {padding: TILE_MARGIN, paddingBottom: spacing.lg - TILE_MARGIN},
  prompt: {marginTop: spacing.sm},
});
