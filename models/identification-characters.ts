import eggCasesJson from '../catalog/egg-cases.json';
import type {RegionId} from './catalog';

/** The key's options for each character, in display order. */
export const CHARACTER_OPTIONS = {
  shape: ['rectangular', 'purse', 'spiral', 'oval', 'spindle'],
  tendrils: ['long_curled', 'short', 'fibres', 'none'],
  horns: ['medium_subequal', 'one_pair_long', 'short', 'none'],
  keels: ['present', 'absent', 'spiral_flanges'],
  surface: ['smooth', 'fibrous', 'rough_lattice', 'transverse_ridges'],
} as const;

export type Character = keyof typeof CHARACTER_OPTIONS;

/** In the order in which the key asks about them. */
export const CHARACTERS = Object.keys(CHARACTER_OPTIONS) as Character[];

type OptionValue<Name extends Character> =
  (typeof CHARACTER_OPTIONS)[Name][number];

export interface CharacterValues {
  shape: OptionValue<'shape'>;
  tendrils: OptionValue<'tendrils'>;
  horns: OptionValue<'horns'>;
  keels: OptionValue<'keels'> | 'narrow' | 'broad';
  surface: OptionValue<'surface'>;
}

export type CharacterValue = CharacterValues[Character];

export const BEACH_FREQUENCIES = ['common', 'occasional', 'rare'] as const;

/** A null character or length bound is undocumented, and matches every answer. */
export type EggCase = {[Name in Character]: CharacterValues[Name] | null} & {
  speciesId: string;
  regionIds: RegionId[];
  /** Soaked, without horns or tendrils. Equal bounds denote one typical value. */
  minLengthMm: number | null;
  maxLengthMm: number | null;
  beachFrequency: (typeof BEACH_FREQUENCIES)[number];
  similarSpeciesIds: string[];
};

export const EGG_CASES = eggCasesJson as readonly EggCase[];

export function findEggCase(speciesId: string): EggCase | undefined {
  return EGG_CASES.find(eggCase => eggCase.speciesId === speciesId);
}

export function getRegionEggCases(regionId: RegionId): EggCase[] {
  return EGG_CASES.filter(({regionIds}) => regionIds.includes(regionId));
}

/** Observers disagree about keel width, so the key asks only whether keels are present. */
export function getOptionValue(value: CharacterValue): CharacterValue {
  return value === 'narrow' || value === 'broad' ? 'present' : value;
}
