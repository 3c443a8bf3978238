import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {LogbookItem} from '../../../models/logbook-item';
import {spacing} from '../../../stylesheets';
import {Divider} from '../../generic/Divider';
import {LinkRow} from '../../generic/LinkRow';
import {Panel} from '../../generic/Panel';
import {useSearchActions} from '../use-search-actions';

export function SearchButtons({
  item,
}: {
  item: LogbookItem;
}): ReactElement | null {
  const {t} = useTranslation();
  const actions = useSearchActions(item);
  return (
    actions && (
      <Panel style={styles.panel}>
        <LinkRow
          icon={Plus}
          label={t('recordForm.result.addSpecies')}
          onPress={actions.addSpecies}
        />
        {actions.canAddSurvey && (
          <>
            <Divider />
            <LinkRow
              icon={Timer}
              label={t('recordForm.result.addSurvey')}
              onPress={actions.addSurvey}
            />
          </>
        )}
      </Panel>
    )
  );
}

const styles = StyleSheet.create({
  panel: {gap: 0, paddingHorizontal: spacing.md, paddingVertical: 0},
});
