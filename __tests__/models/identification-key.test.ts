import {
  getOptionValue,
  getRegionEggCases,
} from '../../models/identification-characters';
import type {EggCase} from '../../models/identification-characters';
import {
  getKeyConfidence,
  getKeyNode,
  getKeyResult,
} from '../../models/identification-key';
import type {IdKeyNode, KeyStep} from '../../models/identification-key';
import {
  getDryLengthMm,
  getLengthBands,
} from '../../models/identification-lengths';
import {REGION_IDS} from '../../models/regions';

/** Returns every reachable state, including those after "can't tell". */
function listStates(
  regionId: string,
  steps: KeyStep[] = [],
): {steps: KeyStep[]; node: IdKeyNode | null}[] {
  const node = getKeyNode(regionId, steps);
  const descendants = node
    ? [...node.options, {answer: {}}].flatMap(({answer}) =>
        listStates(regionId, [...steps, {question: node.question, answer}]),
      )
    : [];
  return [{steps, node}, ...descendants];
}

function findOwnOption({question, options}: IdKeyNode, eggCase: EggCase) {
  if (question !== 'length') {
    const value = eggCase[question];
    return value
      ? options.find(({id}) => id === getOptionValue(value))
      : undefined;
  }
  const bounds = [eggCase.minLengthMm, eggCase.maxLengthMm].filter(
    bound => bound !== null,
  );
  if (bounds.length === 0) {
    return undefined;
  }
  const lengthMm = (Math.min(...bounds) + Math.max(...bounds)) / 2;
  return options.find(
    ({lengthBand}) => lengthMm <= (lengthBand?.maxMm ?? Infinity),
  );
}

function answerKey(
  regionId: string,
  eggCase: EggCase,
  steps: KeyStep[] = [],
): KeyStep[] {
  const node = getKeyNode(regionId, steps);
  if (node === null) {
    return steps;
  }
  const answer = findOwnOption(node, eggCase)?.answer ?? {};
  return answerKey(regionId, eggCase, [
    ...steps,
    {question: node.question, answer},
  ]);
}

describe.each(REGION_IDS)('the key of %s', regionId => {
  const states = listStates(regionId);
  const nodes = states.flatMap(({node}) => node ?? []);
  const paths = states
    .filter(({node}) => node === null)
    .map(({steps}) => steps);

  it('ends every path on one to three species', () => {
    const resultCounts = paths.map(
      steps => getKeyResult(regionId, steps).candidates.length,
    );

    expect(new Set(resultCounts)).toEqual(new Set([1, 2, 3]));
  });

  it('asks at most six questions', () => {
    expect(Math.max(...paths.map(steps => steps.length))).toBeLessThanOrEqual(
      6,
    );
  });

  it('asks only questions that can narrow the matches', () => {
    expect(
      nodes.filter(({options, matchCount}) =>
        options.every(({speciesIds}) => speciesIds.length === matchCount),
      ),
    ).toEqual([]);
  });

  it('offers contiguous length bands that are open at both ends', () => {
    const lengthNodes = nodes.filter(({question}) => question === 'length');

    expect(lengthNodes).not.toHaveLength(0);
    for (const {options} of lengthNodes) {
      expect([
        ...options.map(({lengthBand}) => lengthBand?.minMm),
        null,
      ]).toEqual([null, ...options.map(({lengthBand}) => lengthBand?.maxMm)]);
    }
  });

  it.each(getRegionEggCases(regionId))(
    'reaches $speciesId from its own characters',
    eggCase => {
      const {candidates} = getKeyResult(regionId, answerKey(regionId, eggCase));

      expect(candidates.map(({speciesId}) => speciesId)).toContain(
        eggCase.speciesId,
      );
    },
  );
});

describe('the length bands', () => {
  it('keep a species for a case just beyond its documented range', () => {
    const node = getKeyNode('nw_europe', [
      {question: 'shape', answer: {shape: 'rectangular'}},
      {question: 'horns', answer: {horns: 'short'}},
    ]);

    const option = node?.options.find(
      ({lengthBand}) => lengthBand?.minMm === 150,
    );

    expect(option?.speciesIds).toEqual(['flapper-skate', 'blue-skate']);
  });
});

describe('getKeyConfidence', () => {
  it('is sure of the only match when every question was answered', () => {
    const steps: KeyStep[] = [{question: 'shape', answer: {shape: 'spindle'}}];

    expect(getKeyConfidence('nw_europe', steps, 'rabbitfish')).toBe('sure');
  });

  it('is probable after a skipped question', () => {
    const steps: KeyStep[] = [
      {question: 'shape', answer: {}},
      {question: 'tendrils', answer: {tendrils: 'long_curled'}},
      {question: 'length', answer: {lengthMm: 110}},
    ];

    expect(getKeyConfidence('nw_europe', steps, 'nursehound')).toBe('probable');
  });

  it('is at most probable in a region with a partial key', () => {
    const steps: KeyStep[] = [{question: 'shape', answer: {shape: 'spindle'}}];

    expect(getKeyConfidence('australia', steps, 'elephantfish')).toBe(
      'probable',
    );
  });

  it('is unsure when two species fit equally well', () => {
    const steps: KeyStep[] = [
      {question: 'surface', answer: {surface: 'fibrous'}},
    ];

    expect(getKeyConfidence('nw_europe', steps, 'flapper-skate')).toBe(
      'unsure',
    );
  });
});

describe('getDryLengthMm', () => {
  it('shortens a soaked length by a quarter, rounded down to 5 mm', () => {
    expect([60, 70, 80].map(getDryLengthMm)).toEqual([45, 50, 60]);
  });

  it.each(REGION_IDS)('keeps the bounds of the %s bands distinct', regionId => {
    const dryBoundsMm = getLengthBands(regionId, {})
      .flatMap(({maxMm}) => maxMm ?? [])
      .map(getDryLengthMm);

    expect([...new Set(dryBoundsMm)]).toEqual(dryBoundsMm);
  });
});
