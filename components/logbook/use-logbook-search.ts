import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {findSpecies} from '../../models/catalog';
import type {LogbookItem} from '../../models/logbook-item';
import {createLogbookSearch} from '../../models/logbook-query';
import type {LogbookQuery} from '../../models/logbook-query';
import {useRecordName} from '../generic/use-record-name';

/** The `items` that match `query`, in its order. */
export function useLogbookSearch(
  items: readonly LogbookItem[],
  query: LogbookQuery,
): LogbookItem[] {
  const {t} = useTranslation();
  const getRecordName = useRecordName();
  const searchItems = useMemo(() => {
    const getNames = (item: LogbookItem): string[] =>
      item.kind === 'record'
        ? [
            getRecordName(item),
            findSpecies(item.speciesId)?.scientificName ?? '',
          ]
        : [
            t('logbook.survey.title'),
            item.foundNothing ? t('logbook.survey.foundNothing') : '',
          ];
    return createLogbookSearch({
      getSpeciesName: item => getNames(item).join(' '),
      getProjectName: projectId => t(`projects.${projectId}.name`),
    });
  }, [getRecordName, t]);
  return useMemo(() => searchItems(items, query), [items, query, searchItems]);
}
