import type {RegionId} from '../../models/catalog';

export type SpeciesGuideRoutes = {
  SpeciesGuide: {regionId?: RegionId} | undefined;
  SpeciesDetail: {speciesId: string};
};
