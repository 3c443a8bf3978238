import {
  createSliderSteps,
  findNearestStepIndex,
} from '../../models/slider-steps';

test.each([900, 2000, 500_000])(
  'the steps run from 10 to a maximum of %d',
  max => {
    const steps = createSliderSteps(max);
    expect([steps[0], steps.at(-1)]).toEqual([10, max]);
  },
);

test('no step exceeds a maximum that is not round', () => {
  expect(createSliderSteps(354).at(-1)).toBe(350);
});

test.each([
  [-5, 0],
  [24, 1],
  [1e30, 2],
])('the step nearest to %d has index %d', (value, expectedIndex) => {
  expect(findNearestStepIndex([10, 20, 30], value)).toBe(expectedIndex);
});
