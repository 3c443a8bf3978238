import type {ReactElement} from 'react';

import type {FindRecord} from '../../models/api-types';
import {RecordThumbnail} from '../generic/RecordThumbnail';

export function ReviewThumbnail({
  record: {projectId, speciesId, photoIds},
}: {
  record: FindRecord;
}): ReactElement {
  const [photo] = photoIds.map(id => ({id}));
  return (
    <RecordThumbnail
      projectId={projectId}
      speciesId={speciesId}
      photo={photo}
      size={56}
    />
  );
}
