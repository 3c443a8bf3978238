import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ProjectId} from '../../models/catalog';
import {Badge} from '../generic/Badge';
import {projectIcons} from '../generic/project-icons';

export function ProjectBadge({
  projectId,
}: {
  projectId: ProjectId;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      icon={projectIcons[projectId]}
      tone={projectId}
      label={t(`projects.${projectId}.recordName`)}
    />
  );
}
