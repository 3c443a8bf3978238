import fc from 'fast-check';

import {NETWORK_FAULTS} from './fake-network';

export const LOGINS = ['anna', 'ben'];

function defineStep<const Type extends string, Fields>(
  type: Type,
  weight: number,
  fields: {[Name in keyof Fields]: fc.Arbitrary<Fields[Name]>},
) {
  return {
    weight,
    arbitrary: fc.record<Fields>(fields).map(values => ({...values, type})),
  };
}

const entryIndex = fc.nat(5);

// A delay can exceed the client's timeout, so that a request arrives after its own retry.
const delayMs = fc.constantFrom(0, 0, 0, 1000, 45_000, 400_000);
const delaysMs = fc.array(delayMs, {minLength: 1, maxLength: 12});

const requestOutcome = fc.record({
  delayMs,
  fault: fc.constantFrom(
    undefined,
    undefined,
    undefined,
    'lost_response' as const,
    ...NETWORK_FAULTS,
  ),
});

const step = fc.oneof(
  defineStep('submitRecord', 6, {photoCount: fc.nat(3)}),
  defineStep('submitSurvey', 1, {}),
  defineStep('edit', 4, {entryIndex, photoCount: fc.nat(1)}),
  defineStep('delete', 3, {entryIndex}),
  defineStep('resolveProblems', 2, {}),
  defineStep('changeOnServer', 1, {entryIndex}),
  defineStep('deleteOnServer', 1, {entryIndex}),
  defineStep('purgeUnclaimedPhotos', 1, {}),
  defineStep('switchAccount', 2, {login: fc.constantFrom(...LOGINS)}),
  defineStep('expireTokens', 1, {includesRefreshTokens: fc.boolean()}),
  defineStep('setOnline', 2, {isOnline: fc.boolean()}),
  defineStep('injectRequestFaults', 5, {
    outcomes: fc.array(requestOutcome, {minLength: 1, maxLength: 10}),
  }),
  defineStep('loseSaveResponses', 2, {
    responseCount: fc.integer({min: 1, max: 4}),
  }),
  defineStep('failWrites', 3, {
    failures: fc.array(fc.constantFrom(false, false, true), {
      minLength: 1,
      maxLength: 12,
    }),
  }),
  defineStep('delayWrites', 2, {delaysMs}),
  defineStep('delayResponses', 3, {delaysMs}),
  defineStep('killAfterCalls', 3, {callCount: fc.nat(30)}),
  defineStep('killDuringLaunch', 1, {callCount: fc.nat(30)}),
  defineStep('advanceTime', 3, {
    durationMs: fc.constantFrom<number[]>(1000, 31_000, 150_000, 900_000),
  }),
  defineStep('synchronize', 2, {}),
);

export type Step =
  typeof step extends fc.Arbitrary<infer Value> ? Value : never;
export type RequestOutcome = Extract<
  Step,
  {type: 'disturbRequests'}
>['outcomes'][number];

export const faultSchedule = fc.array(step, {
  minLength: 1,
  maxLength: 30,
  size: 'max',
});
