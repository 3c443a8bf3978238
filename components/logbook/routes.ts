export type LogbookRoutes = {
  RecordDetail: {entryId: string};
  SurveyDetail: {entryId: string};
};
