import {eggCaseImages} from '../../assets/images/egg-cases.generated';
import {speciesImages} from '../../assets/images/species.generated';

export interface SpeciesImage {
  full: BundledImage;
  small: BundledImage;
  aspectRatio: number;
}

type ImagesBySpeciesId = Partial<Record<string, SpeciesImage>>;

const MIN_SIDE_VIEW_ASPECT_RATIO = 2;

export function findAdultImage(speciesId: string): SpeciesImage | undefined {
  return (speciesImages as ImagesBySpeciesId)[speciesId];
}

export function findEggCaseImage(speciesId: string): SpeciesImage | undefined {
  return (eggCaseImages as ImagesBySpeciesId)[speciesId];
}

/** Flat species are drawn from above, on a squarer canvas. */
export function isSideView({aspectRatio}: SpeciesImage): boolean {
  return aspectRatio >= MIN_SIDE_VIEW_ASPECT_RATIO;
}
