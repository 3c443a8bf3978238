import type {ProjectId} from '../../models/catalog';

export type LogbookRoutes = {
  RecordDetail: {entryId: string};
  SurveyDetail: {entryId: string};
  LogbookMap: {projectId: ProjectId | null};
};
