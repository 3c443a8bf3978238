import {FlashList} from '@shopify/flash-list';
import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {EmptyState} from '../generic/EmptyState';
import {SearchField} from '../generic/SearchField';
import {useSpeciesListItems} from './use-species-list-items';
import type {SpeciesFilter, SpeciesListItem} from './use-species-list-items';

interface SpeciesListProps extends SpeciesFilter {
  /** Stays above the results, whatever the query. */
  header?: ReactElement;
  renderSpecies: (speciesId: string) => ReactElement;
}

export function SpeciesList({
  header,
  renderSpecies,
  ...filter
}: SpeciesListProps): ReactElement {
  const {t} = useTranslation();
  const listRef = useRef<FlashListRef<SpeciesListItem>>(null);
  const [query, setQuery] = useState('');
  const items = useSpeciesListItems(query, filter);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('speciesGuide.search')}
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => item.id}
        getItemType={item => item.type}
        renderItem={({item}) =>
          item.type === 'species' ? (
            renderSpecies(item.id)
          ) : (
            <AppText
              role="heading"
              variant="label"
              color="primary"
              style={styles.heading}>
              {item.title}
            </AppText>
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            scene="empty-sea"
            title={t('speciesGuide.noResults.title')}
            message={t('speciesGuide.noResults.message')}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // The default would keep a row in view, and hide better results above it.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
  content: {
    paddingBottom: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  heading: {paddingTop: spacing.md},
});
