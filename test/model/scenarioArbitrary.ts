import * as fc from 'fast-check';

import { builtInLevels } from '../../src/content/levels';
import type { DeviceOptions } from '../support/app/createDevice';

import type { Step } from './performStep';
import { ASYNC_METHOD_NAMES, FAULTS } from './serviceFaults';
import type { Fault } from './serviceFaults';

const MAX_STEP_COUNT = 200;

export interface Scenario {
  readonly device: DeviceOptions;
  readonly initialFaults: readonly [(typeof ASYNC_METHOD_NAMES)[number], Fault][];
  readonly steps: readonly Step[];
}

const WORD_LISTS = [
  { name: 'Family', words: ['MIA', 'Jo Li'] },
  { name: 'Pets', words: ['ox'] },
];

/** With these stars stored, a weak replay could lower them. */
const FREE_LEVEL_PROGRESS = Object.fromEntries(
  builtInLevels.filter(({ isFree }) => isFree).map(({ id }) => [id, { stars: 3 }]),
);

/** Generates `usualValue` three times in four. */
function preferValue<const Value>(usualValue: Value, ...otherValues: Value[]): fc.Arbitrary<Value> {
  return fc.oneof(
    { withCrossShrink: true },
    { arbitrary: fc.constant(usualValue), weight: 3 },
    fc.constantFrom(...otherValues),
  );
}

const deviceArbitrary: fc.Arbitrary<DeviceOptions> = fc.record({
  isOwned: preferValue(false, true),
  modelStatus: preferValue('ready', 'missing'),
  microphonePermission: preferValue('granted', 'unknown', 'denied'),
  purchaseOutcome: fc.constantFrom('purchased', 'pending', 'cancelled', 'unreachable', 'stalled'),
  wordLists: fc.subarray(WORD_LISTS),
  progress: fc.constantFrom({}, FREE_LEVEL_PROGRESS),
});

const indexArbitrary = fc.nat(9999);

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  actionIndex: indexArbitrary,
  optionIndex: indexArbitrary,
  secondActionIndex: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, indexArbitrary),
  delayMs: fc.constantFrom(0, 0, 100, 700, 2000, 9000, 30_000),
});

// Without `noBias`, fast-check prefers short arrays and small indexes, which stay near Home.
export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.noBias(
  fc.record({
    steps: fc.array(fc.noShrink(stepArbitrary), { maxLength: MAX_STEP_COUNT, size: 'max' }),
    initialFaults: fc.array(
      fc.tuple(fc.constantFrom(...ASYNC_METHOD_NAMES), fc.constantFrom(...FAULTS)),
      { maxLength: 8 },
    ),
    device: deviceArbitrary,
  }),
);
