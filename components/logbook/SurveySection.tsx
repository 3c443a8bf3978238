import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LogbookItem} from '../../models/logbook-item';
import {findRelatedItems} from '../../models/logbook-status';
import {useLogbookItems} from '../../store/hooks';
import {Column} from '../generic/Column';
import {Section} from '../generic/Section';
import {LogbookRow} from './LogbookRow';

/** The other entries of the survey that `item` belongs to. */
export function SurveySection({
  item,
}: {
  item: LogbookItem;
}): ReactElement | null {
  const {t} = useTranslation();
  const items = useLogbookItems(useIsFocused());
  const relatedItems = useMemo(
    () => findRelatedItems(item, items),
    [item, items],
  );
  if (relatedItems.length === 0) {
    return null;
  }
  return (
    <Section
      title={t(
        item.kind === 'record'
          ? 'logbook.survey.related'
          : 'logbook.survey.finds',
      )}>
      <Column>
        {relatedItems.map(relatedItem => (
          <LogbookRow key={relatedItem.id} item={relatedItem} />
        ))}
      </Column>
    </Section>
  );
}
