import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {UserCard} from '../../models/api-types';
import type {Card} from '../../models/catalog';
import {createObservedAt} from '../../models/observed-at';
import {useAppSelector} from '../../store/hooks';
import {selectLogbookItem} from '../../store/logbook-selectors';
import {AppText} from '../generic/AppText';
import {DateTile} from '../generic/DateTile';
import {Icon} from '../generic/Icon';
import {MediaRow} from '../generic/MediaRow';
import {Panel} from '../generic/Panel';
import {Row} from '../generic/Row';
import {Touchable} from '../generic/Touchable';
import {useRuleText} from './use-rule-text';

interface UnlockedPanelProps {
  card: Card;
  userCard: UserCard;
}

/** Links to the triggering record, unless that record has been deleted. */
export function UnlockedPanel({
  card,
  userCard: {unlockedAt, triggeringRecordId},
}: UnlockedPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const ruleText = useRuleText(card.unlockRule);
  const record = useAppSelector(state =>
    triggeringRecordId
      ? selectLogbookItem(state, triggeringRecordId)
      : undefined,
  );
  const panel = (
    <Panel>
      <Row gap="md">
        <MediaRow
          picture={
            <DateTile date={createObservedAt(Date.parse(unlockedAt))} />
          }>
          <AppText variant="label" color="primary">
            {t('cards.unlocked')}
          </AppText>
          <AppText variant="value">{ruleText}</AppText>
          {record && (
            <AppText variant="small" color="muted">
              {t('cards.viewRecord')}
            </AppText>
          )}
        </MediaRow>
        {record && <Icon source={ChevronRight} color="muted" />}
      </Row>
    </Panel>
  );
  if (!record) {
    return panel;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('RecordDetail', {entryId: record.id})}>
      {panel}
    </Touchable>
  );
}
