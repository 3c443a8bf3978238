import {useNavigation} from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MapIcon from 'lucide-react-native/icons/map-pinned';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SORT_ORDERS} from '../../models/logbook-query';
import type {LogbookQuery} from '../../models/logbook-query';
import {createThemedStyles} from '../../stylesheets';
import {Column} from '../generic/Column';
import {IconButton} from '../generic/IconButton';
import {OptionSheet} from '../generic/OptionSheet';
import {ProjectChips} from '../generic/ProjectChips';
import {Row} from '../generic/Row';
import {SearchField} from '../generic/SearchField';
import {useIsCompact} from '../generic/use-is-compact';

interface LogbookFiltersProps {
  query: LogbookQuery;
  onChange: (query: LogbookQuery) => void;
}

export function LogbookFilters({
  query,
  onChange,
}: LogbookFiltersProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  return (
    <Column gap="xs">
      <Row isWrapping>
        <Column isFlexible style={isCompact && styles.fullWidth}>
          <SearchField
            label={t('logbook.search')}
            value={query.searchText}
            onChangeText={searchText => onChange({...query, searchText})}
          />
        </Column>
        <IconButton
          icon={ArrowUpDown}
          label={t('logbook.sort.title')}
          onPress={() => setIsSortSheetVisible(true)}
          style={styles.button}
        />
        <IconButton
          icon={MapIcon}
          label={t('logbook.map.open')}
          onPress={() =>
            navigation.navigate('LogbookMap', {projectId: query.projectId})
          }
          style={styles.button}
        />
      </Row>
      <ProjectChips
        value={query.projectId}
        onChange={projectId => onChange({...query, projectId})}
      />
      <OptionSheet
        label={t('logbook.sort.title')}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`logbook.sort.${value}`),
        }))}
        value={query.sortOrder}
        onChange={sortOrder => onChange({...query, sortOrder})}
        isVisible={isSortSheetVisible}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  fullWidth: {minWidth: '100%'},
  button: {backgroundColor: colors.surface},
}));
