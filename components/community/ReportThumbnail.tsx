import type {ReactElement} from 'react';

import type {CommunityReport} from '../../models/community';
import {RecordThumbnail} from '../generic/RecordThumbnail';

interface ReportThumbnailProps {
  report: CommunityReport;
  size: number;
}

export function ReportThumbnail({
  report: {projectId, speciesId, photoId},
  size,
}: ReportThumbnailProps): ReactElement {
  return (
    <RecordThumbnail
      projectId={projectId}
      speciesId={speciesId}
      photo={photoId ? {id: photoId} : undefined}
      size={size}
    />
  );
}
