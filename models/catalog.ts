import type {habitatImages} from '../assets/images/habitats.generated';
import cardsJson from '../catalog/cards.json';
import limitsJson from '../catalog/limits.json';
import projectsJson from '../catalog/projects.json';
import speciesJson from '../catalog/species.json';

export type ProjectId =
  'eggcase' | 'sighting' | 'basking' | 'angling' | 'entanglement';

/** A feature id in `catalog/regions.json`. Not a union, so that a new region needs no code. */
export type RegionId = string;

export type SpeciesGroup = 'shark' | 'ray' | 'skate' | 'chimaera';

export type IucnCategory = 'LC' | 'NT' | 'VU' | 'EN' | 'CR';

export interface Species {
  id: string;
  scientificName: string;
  /** The English name. Screens show the translated name instead. */
  commonName: string;
  group: SpeciesGroup;
  family: string;
  maxLengthCm: number;
  lengthType: 'total_length' | 'disc_width';
  iucnCategory: IucnCategory;
  /** The WoRMS identifier. */
  aphiaId: number;
  /** The GBIF identifier. */
  taxonKey: number | null;
  regionIds: RegionId[];
  /** Live animals and underwater egg cases are published only as counts. */
  isSensitive: boolean;
}

export interface ChoiceField {
  name: string;
  type: 'choice';
  choices: string[];
  isRequired: boolean;
}

export interface BooleanField {
  name: string;
  type: 'boolean';
}

export interface NumberField {
  name: string;
  type: 'number';
  /** A field without a unit holds an integer. */
  unit: 'cm' | 'kg' | 'm' | null;
  min: number;
  max: number;
}

export type DetailField = ChoiceField | BooleanField | NumberField;

export interface Project {
  id: ProjectId;
  maxCount: number;
  /** Records are published only as counts per grid cell. */
  isCountOnly: boolean;
  speciesIds: string[];
  detailFields: DetailField[];
}

export type Habitat = keyof typeof habitatImages;

export type UnlockRule =
  | {type: 'first_any'; threshold: number}
  | {type: 'total_count'; threshold: number}
  | {type: 'project_count'; projectId: ProjectId; threshold: number}
  | {type: 'species_recorded'; speciesId: string; threshold: number};

export interface Card {
  id: string;
  number: number;
  speciesId: string;
  habitat: Habitat;
  unlockRule: UnlockRule;
}

// JSON imports widen string literals; the catalog tests check the asserted unions.
export const SPECIES = speciesJson as readonly Species[];
export const PROJECTS = projectsJson as readonly Project[];
export const CARDS = cardsJson as readonly Card[];
export const LIMITS = limitsJson;

export const PROJECT_IDS: readonly ProjectId[] = PROJECTS.map(({id}) => id);

function indexById<Entry extends {id: string}>(
  entries: readonly Entry[],
): Map<string, Entry> {
  return new Map(entries.map(entry => [entry.id, entry]));
}

function getEntry<Entry>(entriesById: Map<string, Entry>, id: string): Entry {
  const entry = entriesById.get(id);
  if (entry === undefined) {
    throw new Error(`The catalog has no entry with id "${id}".`);
  }
  return entry;
}

const speciesById = indexById(SPECIES);
const projectsById = indexById(PROJECTS);
const cardsById = indexById(CARDS);

export function getProject(projectId: ProjectId): Project {
  return getEntry(projectsById, projectId);
}

/** For an id that comes from the catalog itself. Throws if it is unknown. */
export function getSpecies(speciesId: string): Species {
  return getEntry(speciesById, speciesId);
}

/** For a record's species id, which a newer server catalog may have supplied. */
export function findSpecies(
  speciesId: string | null | undefined,
): Species | undefined {
  return speciesId ? speciesById.get(speciesId) : undefined;
}

export function getCard(cardId: string): Card {
  return getEntry(cardsById, cardId);
}

export function findCard(cardId: string): Card | undefined {
  return cardsById.get(cardId);
}

export function getProjectSpecies(projectId: ProjectId): Species[] {
  return getProject(projectId).speciesIds.map(getSpecies);
}
