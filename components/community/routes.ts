export type CommunityTabParams = undefined;

export type CommunityRoutes = {
  CommunityReport: {reportId: string};
};
