import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ProjectId} from '../../models/catalog';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {projectIcons} from './project-icons';
import {Row} from './Row';

interface ProjectLabelProps {
  projectId: ProjectId;
  /** Defaults to what one record of the project is called. */
  label?: string;
}

export function ProjectLabel({
  projectId,
  label,
}: ProjectLabelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap="xs">
      <Icon source={projectIcons[projectId]} size={16} color={projectId} />
      <AppText variant="small" color="muted">
        {label ?? t(`projects.${projectId}.recordName`)}
      </AppText>
    </Row>
  );
}
