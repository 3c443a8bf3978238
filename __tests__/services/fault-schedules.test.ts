import fc from 'fast-check';

import {faultSchedule} from '../support/fault-schedule';
import {FaultSimulation} from '../support/fault-simulation';
import {startSignedInApp} from '../support/test-app';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 150);
const SCHEDULE_SEED = Number(process.env.SCHEDULE_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 3000;

test(
  'under any schedule of faults, each submission reaches the server once with its photos and no deleted record returns',
  () =>
    fc.assert(
      fc.asyncProperty(faultSchedule, async steps => {
        jest.useFakeTimers();
        const simulation = new FaultSimulation(await startSignedInApp());
        for (const step of steps) {
          await simulation.runStep(step);
        }
        await simulation.drainAndCheck();
      }),
      {numRuns: SCHEDULE_COUNT, seed: SCHEDULE_SEED},
    ),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
