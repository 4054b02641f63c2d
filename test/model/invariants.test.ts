import * as fc from 'fast-check';

import { createDevice } from '../support/app/createDevice';

import { failOnUnhandledError } from './failOnUnhandledError';
import { finishLevel } from './finishLevel';
import { DEEP_STATES, getReachedStates } from './getReachedStates';
import { performStep } from './performStep';
import { scenarioArbitrary } from './scenarioArbitrary';
import type { Scenario } from './scenarioArbitrary';
import { Simulation } from './Simulation';

const SEED = 1;
const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 200);
const TIMEOUT_PER_SEQUENCE_MS = 2000;

/** Throws if an invariant fails. Returns the states that the random steps reached. */
async function runScenario({ device, initialFaults, steps }: Scenario): Promise<Set<string>> {
  jest.useFakeTimers({ now: 0 });
  const simulation = new Simulation(createDevice(device), new Map(initialFaults));
  const reachedStates = new Set<string>();
  try {
    await failOnUnhandledError(async () => {
      await simulation.waitForDuration(0);
      for (const step of steps) {
        await performStep(simulation, step);
        for (const state of getReachedStates(simulation)) reachedStates.add(state);
      }
      await finishLevel(simulation);
    });
  } catch (cause) {
    throw new Error(`${String(cause)}, after: ${simulation.actionNames.join(', ')}`, { cause });
  } finally {
    jest.useRealTimers();
  }
  return reachedStates;
}

test(
  `every invariant holds in ${SEQUENCE_COUNT} random sequences that reach the deep states`,
  async () => {
    const sequenceCountsByState: Record<string, number> = {};

    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        for (const state of await runScenario(scenario)) {
          sequenceCountsByState[state] = (sequenceCountsByState[state] ?? 0) + 1;
        }
      }),
      { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true },
    );

    if (process.env.SEQUENCE_COUNT !== undefined) console.table(sequenceCountsByState);
    expect(DEEP_STATES.filter((state) => !(state in sequenceCountsByState))).toEqual([]);
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
