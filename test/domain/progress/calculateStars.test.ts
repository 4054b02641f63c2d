import { calculateStars } from '../../../src/domain/progress/calculateStars';
import { buildRun } from '../../support/domainBuilders';

test.each([
  [3, {}],
  [3, { speakAttempts: 3 }],
  [3, { speakOutcome: 'skipped' }],
  [3, { writeAttempts: 2 }],
  [2, { speakOutcome: 'fallback' }],
  [2, { writeAttempts: 3 }],
  [2, { writeOutcome: 'skipped', writeAttempts: 0 }],
  [1, { speakOutcome: 'fallback', writeOutcome: 'skipped', writeAttempts: 4 }],
])('awards %i stars for %j', (expectedStarCount, overrides) => {
  expect(calculateStars(buildRun(overrides))).toBe(expectedStarCount);
});
