import type {RegionId} from './catalog';
import {findMatches, getBestMatches, MAX_RESULT_COUNT} from './identification';
import type {Candidate, KeyAnswers} from './identification';
import {
  CHARACTERS,
  CHARACTER_OPTIONS,
  getOptionValue,
} from './identification-characters';
import type {Character} from './identification-characters';
import {getLengthBands} from './identification-lengths';
import type {LengthBand} from './identification-lengths';
import {findRegionById} from './regions';

export type KeyQuestion = Character | 'length';

export interface KeyOption {
  /** A character value, or the ranked length of a band. */
  id: string;
  answer: KeyAnswers;
  /** The species that match after this answer, best fit first. */
  speciesIds: string[];
  lengthBand?: LengthBand;
}

/** An answered question. An empty `answer` means "can't tell". */
export interface KeyStep {
  question: KeyQuestion;
  answer: KeyAnswers;
}

export interface IdKeyNode {
  question: KeyQuestion;
  options: KeyOption[];
  matchCount: number;
  /** This question and the later ones that would narrow the current matches. */
  remainingQuestionCount: number;
}

export interface KeyResult {
  /** One to three, best fit first. */
  candidates: [Candidate, ...Candidate[]];
  /** Can exceed the number of `candidates`. */
  matchCount: number;
  /** Another species fits about as well as the first. */
  isUncertain: boolean;
}

const QUESTIONS: KeyQuestion[] = [...CHARACTERS, 'length'];

function mergeAnswers(steps: readonly KeyStep[]): KeyAnswers {
  return steps.reduce((answers, {answer}) => ({...answers, ...answer}), {});
}

function listAnswers(
  regionId: RegionId,
  keyAnswers: KeyAnswers,
  question: KeyQuestion,
): Omit<KeyOption, 'speciesIds'>[] {
  if (question === 'length') {
    return getLengthBands(regionId, keyAnswers).map(lengthBand => ({
      id: String(lengthBand.lengthMm),
      answer: {lengthMm: lengthBand.lengthMm},
      lengthBand,
    }));
  }
  const documentedValues = findMatches(regionId, keyAnswers)
    .flatMap(({eggCase}) => eggCase[question] ?? [])
    .map(getOptionValue);
  return CHARACTER_OPTIONS[question]
    .filter(value => documentedValues.includes(value))
    .map(value => ({id: value, answer: {[question]: value}}));
}

function listOptions(
  regionId: RegionId,
  keyAnswers: KeyAnswers,
  question: KeyQuestion,
): KeyOption[] {
  return listAnswers(regionId, keyAnswers, question).map(option => ({
    ...option,
    speciesIds: findMatches(regionId, {...keyAnswers, ...option.answer}).map(
      ({speciesId}) => speciesId,
    ),
  }));
}

/**
 * Derives the next question from the catalog. Returns null when no later
 * question can narrow the matches. Every option leaves at least one match.
 */
export function getKeyNode(
  regionId: RegionId,
  steps: readonly KeyStep[],
): IdKeyNode | null {
  const keyAnswers = mergeAnswers(steps);
  const matchCount = findMatches(regionId, keyAnswers).length;
  const lastStep = steps[steps.length - 1];
  const nextIndex = lastStep ? QUESTIONS.indexOf(lastStep.question) + 1 : 0;
  const nodes = QUESTIONS.slice(nextIndex)
    .map(question => ({
      question,
      options: listOptions(regionId, keyAnswers, question),
    }))
    .filter(
      ({options}) =>
        options.length > 1 &&
        options.some(({speciesIds}) => speciesIds.length < matchCount),
    );
  return nodes[0]
    ? {...nodes[0], matchCount, remainingQuestionCount: nodes.length}
    : null;
}

export function getKeyResult(
  regionId: RegionId,
  steps: readonly KeyStep[],
): KeyResult {
  const matches = findMatches(regionId, mergeAnswers(steps));
  if (matches[0] === undefined) {
    throw new Error(
      `No species in region "${regionId}" matches the steps ${JSON.stringify(steps)}`,
    );
  }
  return {
    candidates: [matches[0], ...matches.slice(1, MAX_RESULT_COUNT)],
    matchCount: matches.length,
    isUncertain: getBestMatches(matches).length > 1,
  };
}

/** Returns the confidence with which "Record this" prefills the form. */
export function getKeyConfidence(
  regionId: RegionId,
  steps: readonly KeyStep[],
  speciesId: string,
): 'sure' | 'probable' | 'unsure' {
  const {candidates, matchCount, isUncertain} = getKeyResult(regionId, steps);
  if (isUncertain || candidates[0]?.speciesId !== speciesId) {
    return 'unsure';
  }
  const isConclusive =
    matchCount === 1 &&
    steps.every(({answer}) => Object.keys(answer).length > 0) &&
    !findRegionById(regionId)?.hasPartialKey;
  return isConclusive ? 'sure' : 'probable';
}
