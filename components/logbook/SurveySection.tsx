import {useIsFocused} from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LogbookItem} from '../../models/logbook-item';
import {findRelatedItems} from '../../models/logbook-status';
import {useLogbookItems} from '../../store/hooks';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {Section} from '../generic/Section';
import {useSearchActions} from '../record-form/use-search-actions';
import {LogbookRow} from './LogbookRow';

/** The other entries of the survey that `item` belongs to, and the ways to add to it. */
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
  const searchActions = useSearchActions(item);
  if (relatedItems.length === 0 && searchActions === null) {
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
      {searchActions && (
        <Button
          variant="tonal"
          icon={Plus}
          label={t('recordForm.result.addSpecies')}
          onPress={searchActions.addSpecies}
        />
      )}
      {searchActions?.canAddSurvey && (
        <Button
          variant="tonal"
          icon={Footprints}
          label={t('recordForm.result.addSurvey')}
          onPress={searchActions.addSurvey}
        />
      )}
    </Section>
  );
}
