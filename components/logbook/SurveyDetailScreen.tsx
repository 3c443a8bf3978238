import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../store/hooks';
import {selectLogbookItem} from '../../store/logbook-selectors';
import {IconText} from '../generic/IconText';
import {Section} from '../generic/Section';
import type {ScreenProps} from '../navigation/routes';
import {EntryDetail} from './EntryDetail';
import {MissingEntry} from './MissingEntry';
import {SurveySection} from './SurveySection';
import {useEntryValues} from './use-entry-values';

export function SurveyDetailScreen({
  route,
}: ScreenProps<'SurveyDetail'>): ReactElement {
  const {t} = useTranslation();
  const item = useAppSelector(state =>
    selectLogbookItem(state, route.params.entryId),
  );
  const {getSurveyValues} = useEntryValues();
  if (item?.kind !== 'survey') {
    return <MissingEntry />;
  }
  return (
    <EntryDetail
      item={item}
      title={t('logbook.survey.title')}
      values={getSurveyValues(item)}>
      {item.foundNothing && (
        <Section title={t('logbook.survey.foundNothing')}>
          <IconText
            tone="eggcase"
            icon={SearchX}
            text={t('projects.foundNothingHint')}
          />
        </Section>
      )}
      <SurveySection item={item} />
    </EntryDetail>
  );
}
