const STEPS_PER_DECADE = [
  10, 12, 15, 18, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90,
];

/** Round values from 10 to `max`, spaced roughly logarithmically so that small ones are easy to hit. */
export function createSliderSteps(max: number): number[] {
  return Array.from({length: Math.floor(Math.log10(max))})
    .flatMap((_, exponent) =>
      STEPS_PER_DECADE.map(step => step * 10 ** exponent),
    )
    .filter(step => step <= max);
}

export function findNearestStepIndex(steps: number[], value: number): number {
  const clampedValue = Math.min(value, Math.max(...steps));
  const distances = steps.map(step => Math.abs(step - clampedValue));
  return distances.indexOf(Math.min(...distances));
}
