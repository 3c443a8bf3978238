export type SpeciesGuideRoutes = {
  SpeciesGuide: undefined;
  SpeciesDetail: {speciesId: string};
};
