export type CommunityTabParams = undefined;

export type CommunityRoutes = {
  BlockedAliases: undefined;
};
