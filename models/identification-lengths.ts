import type {RegionId} from './catalog';
import {findMatches, getBestMatches, MAX_RESULT_COUNT} from './identification';
import type {Candidate, KeyAnswers} from './identification';

/** A range of soaked lengths. A null bound is open. */
export interface LengthBand {
  minMm: number | null;
  maxMm: number | null;
  /** The length that is ranked when the user chooses this band. */
  lengthMm: number;
}

interface RankedBand {
  minMm: number;
  lengthMm: number;
  resultKey: string;
  bestCost: number;
  matchCount: number;
}

/** Is finest from 50 to 60 mm, where the ranges of the small skates overlap. */
const BAND_EDGES_MM = [30, 40, 50, 55, 60, 70, 80, 100, 120, 150, 180, 220];

/** A soaked case is about a third longer than the same case dry. */
const DRY_LENGTH_RATIO = 0.75;

/** Is equal for rankings that have the same best matches and show the same species. */
function getResultKey(matches: readonly Candidate[]): string {
  return JSON.stringify(
    [getBestMatches(matches), matches.slice(0, MAX_RESULT_COUNT)].map(
      candidates => candidates.map(({speciesId}) => speciesId).sort(),
    ),
  );
}

/** Omits the bands that no species matches. */
function rankBands(regionId: RegionId, keyAnswers: KeyAnswers): RankedBand[] {
  return BAND_EDGES_MM.flatMap((minMm, index) => {
    const maxMm = BAND_EDGES_MM[index + 1];
    if (maxMm === undefined) {
      return [];
    }
    const lengthMm = (minMm + maxMm) / 2;
    const matches = findMatches(regionId, {...keyAnswers, lengthMm});
    if (matches[0] === undefined) {
      return [];
    }
    return {
      minMm,
      lengthMm,
      resultKey: getResultKey(matches),
      bestCost: matches[0].cost,
      matchCount: matches.length,
    };
  });
}

/** The merged band is ranked at whichever length fits its species more clearly. */
function mergeBands(lower: RankedBand, upper: RankedBand): RankedBand {
  const order =
    lower.bestCost - upper.bestCost || lower.matchCount - upper.matchCount;
  return {...(order > 0 ? upper : lower), minMm: lower.minMm};
}

/**
 * Returns contiguous bands that cover every length. Adjacent bands with the
 * same result are merged, so the user measures no finer than necessary.
 */
export function getLengthBands(
  regionId: RegionId,
  keyAnswers: KeyAnswers,
): LengthBand[] {
  const bands: RankedBand[] = [];
  for (const band of rankBands(regionId, keyAnswers)) {
    const previous = bands[bands.length - 1];
    if (previous?.resultKey === band.resultKey) {
      bands[bands.length - 1] = mergeBands(previous, band);
    } else {
      bands.push(band);
    }
  }
  return bands.map(({minMm, lengthMm}, index) => ({
    minMm: index === 0 ? null : minMm,
    maxMm: bands[index + 1]?.minMm ?? null,
    lengthMm,
  }));
}

/** Rounds down to 5 mm, which is as finely as anyone measures on a beach. */
export function getDryLengthMm(soakedLengthMm: number): number {
  return Math.floor((soakedLengthMm * DRY_LENGTH_RATIO) / 5) * 5;
}
