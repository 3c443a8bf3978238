import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Card} from '../../models/catalog';
import {useAppSelector} from '../../store/hooks';
import {selectCardProgress} from '../../store/logbook-selectors';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {Panel} from '../generic/Panel';
import {ProgressBar} from '../generic/ProgressBar';
import {Row} from '../generic/Row';
import {useRuleText} from './use-rule-text';

export function LockedPanel({card}: {card: Card}): ReactElement {
  const {t} = useTranslation();
  const ruleText = useRuleText(card.unlockRule);
  const progress = useAppSelector(selectCardProgress).find(
    ({cardId}) => cardId === card.id,
  );
  const {threshold} = card.unlockRule;
  const current = Math.min(progress?.current ?? 0, threshold);
  return (
    <Panel>
      <Row isJustified isWrapping>
        <Row>
          <Icon source={Lock} size={16} />
          <AppText role="heading" variant="label" color="primary">
            {t('cards.howToUnlock')}
          </AppText>
        </Row>
        <AppText variant="label" color="muted">
          {t('cards.progress', {current, threshold})}
        </AppText>
      </Row>
      <AppText variant="section">{ruleText}</AppText>
      <ProgressBar label={ruleText} value={current} max={threshold} />
      {current === threshold && (
        <AppText variant="label" color="success">
          {t('cards.earned')}
        </AppText>
      )}
    </Panel>
  );
}
