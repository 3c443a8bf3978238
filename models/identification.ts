import type {RegionId} from './catalog';
import {
  BEACH_FREQUENCIES,
  CHARACTERS,
  getOptionValue,
  getRegionEggCases,
} from './identification-characters';
import type {
  CharacterValue,
  CharacterValues,
  EggCase,
} from './identification-characters';

/** An omitted answer means "can't tell". */
export interface KeyAnswers extends Partial<CharacterValues> {
  /** Of the soaked case, without horns or tendrils. */
  lengthMm?: number;
}

export interface Candidate {
  speciesId: string;
  eggCase: EggCase;
  /** 0 when the catalog confirms every answer; each contradicted answer adds about 1. */
  cost: number;
  /** No answer contradicts the catalog. */
  isMatch: boolean;
}

const MISMATCH_COST = 1;
/** Ranks a documented fit above one that is merely not contradicted. */
const UNDOCUMENTED_COST = 0.2;
const KEEL_WIDTH_MISMATCH_COST = 0.4;
/** Keeps one gross measurement error from outweighing all other answers. */
const MAX_LENGTH_COST = 2;
/** Real cases fall up to 10% outside published ranges, and measuring adds error. */
const LENGTH_TOLERANCE = 0.18;
/** Widens a single typical length into a range. */
const TYPICAL_LENGTH_SPREAD = 0.1;
/** Candidates whose costs differ by less than this fit equally well. */
const COST_MARGIN = 0.25;
/** The number of matches that the key's result shows. */
export const MAX_RESULT_COUNT = 3;

function getCharacterCost(
  answer: CharacterValue | undefined,
  value: CharacterValue | null,
): number {
  if (answer === undefined || answer === value) {
    return 0;
  }
  if (value === null) {
    return UNDOCUMENTED_COST;
  }
  if (getOptionValue(answer) !== getOptionValue(value)) {
    return MISMATCH_COST;
  }
  return answer === 'present' || value === 'present'
    ? 0
    : KEEL_WIDTH_MISMATCH_COST;
}

/** Is 0 inside the catalog's range and reaches MISMATCH_COST at LENGTH_TOLERANCE outside it. */
function getLengthCost(
  lengthMm: number | undefined,
  {minLengthMm, maxLengthMm}: EggCase,
): number {
  if (lengthMm === undefined) {
    return 0;
  }
  if (minLengthMm === null && maxLengthMm === null) {
    return UNDOCUMENTED_COST;
  }
  const spread = minLengthMm === maxLengthMm ? TYPICAL_LENGTH_SPREAD : 0;
  const lowerMm = (minLengthMm ?? 0) * (1 - spread);
  const upperMm = (maxLengthMm ?? Infinity) * (1 + spread);
  const nearestMm = Math.min(Math.max(lengthMm, lowerMm), upperMm);
  const deviation = Math.abs(lengthMm - nearestMm) / nearestMm;
  return Math.min((deviation / LENGTH_TOLERANCE) ** 2, MAX_LENGTH_COST);
}

function createCandidate(eggCase: EggCase, keyAnswers: KeyAnswers): Candidate {
  const costs = [
    ...CHARACTERS.map(name =>
      getCharacterCost(keyAnswers[name], eggCase[name]),
    ),
    getLengthCost(keyAnswers.lengthMm, eggCase),
  ];
  return {
    speciesId: eggCase.speciesId,
    eggCase,
    cost: costs.reduce((sum, cost) => sum + cost),
    isMatch: costs.every(cost => cost < MISMATCH_COST),
  };
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    Number(second.isMatch) - Number(first.isMatch) ||
    first.cost - second.cost ||
    BEACH_FREQUENCIES.indexOf(first.eggCase.beachFrequency) -
      BEACH_FREQUENCIES.indexOf(second.eggCase.beachFrequency)
  );
}

/** Returns all of the region's species, best fit first. Beach frequency breaks ties. */
export function rankCandidates(
  regionId: RegionId,
  keyAnswers: KeyAnswers,
): Candidate[] {
  const {lengthMm} = keyAnswers;
  if (lengthMm !== undefined && !(Number.isFinite(lengthMm) && lengthMm > 0)) {
    throw new RangeError(`lengthMm must be a positive number: ${lengthMm}`);
  }
  return getRegionEggCases(regionId)
    .map(eggCase => createCandidate(eggCase, keyAnswers))
    .sort(compareCandidates);
}

/** Returns the ranked candidates that no answer contradicts. */
export function findMatches(
  regionId: RegionId,
  keyAnswers: KeyAnswers,
): Candidate[] {
  return rankCandidates(regionId, keyAnswers).filter(({isMatch}) => isMatch);
}

/** Returns the first of the ranked `matches` and any that fit about as well. */
export function getBestMatches(matches: readonly Candidate[]): Candidate[] {
  const bestCost = matches[0]?.cost ?? 0;
  return matches.filter(({cost}) => cost - bestCost < COST_MARGIN);
}
