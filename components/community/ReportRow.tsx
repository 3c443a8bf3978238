import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../generic/ListRow';
import {ProjectLabel} from '../generic/ProjectLabel';
import {useRelativeDateFormatter} from '../generic/use-formatters';
import {useSpeciesName} from '../species-guide/use-species-name';
import {ReportThumbnail} from './ReportThumbnail';
import type {ReportProps} from './routes';
import {useDistanceText} from './use-distance-text';

export function ReportRow(props: ReportProps): ReactElement {
  const {report} = props;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getSpeciesName = useSpeciesName();
  const formatRelativeDate = useRelativeDateFormatter();
  const distance = useDistanceText(props);
  return (
    <ListRow
      picture={<ReportThumbnail report={report} size={52} />}
      title={getSpeciesName(report.speciesId, report.projectId)}
      value={distance}
      caption={formatRelativeDate(report.observedDate)}
      onPress={() => navigation.navigate('CommunityReport', props)}>
      <ProjectLabel
        projectId={report.projectId}
        label={report.alias ?? t('common.anonymous')}
      />
    </ListRow>
  );
}
