import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import {Fragment} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PROJECT_IDS} from '../../models/catalog';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {Divider} from '../generic/Divider';
import {Icon} from '../generic/Icon';
import {ListRow} from '../generic/ListRow';
import {ProjectTile} from '../generic/ProjectTile';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import type {ScreenProps} from '../navigation/routes';

export function ProjectPickerScreen({
  navigation,
}: ScreenProps<'ProjectPicker'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenTitle title={t('projects.pickerTitle')} />
      <Column>
        {PROJECT_IDS.map(projectId => (
          <Fragment key={projectId}>
            <ListRow
              picture={<ProjectTile projectId={projectId} />}
              title={t(`projects.${projectId}.name`)}
              accessory={<Icon source={ChevronRight} color="muted" />}
              onPress={() => navigation.navigate('RecordForm', {projectId})}>
              <AppText variant="small" color="muted">
                {t(`projects.${projectId}.summary`)}
              </AppText>
            </ListRow>
            <Divider />
          </Fragment>
        ))}
      </Column>
      <Column gap="sm">
        <Button
          variant="tonal"
          icon={SearchX}
          label={t('projects.foundNothing')}
          onPress={() =>
            navigation.navigate('SurveyForm', {
              initialValues: {foundNothing: true},
            })
          }
        />
        <AppText variant="small" color="muted" isCentered>
          {t('projects.foundNothingHint')}
        </AppText>
      </Column>
    </Screen>
  );
}
