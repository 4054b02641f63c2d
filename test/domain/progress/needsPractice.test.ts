import { needsPractice } from '../../../src/domain/progress/needsPractice';
import { buildRun } from '../../support/domainBuilders';

test.each([
  { speakOutcome: 'fallback' },
  { writeAttempts: 3 },
  { writeOutcome: 'skipped' },
  { mirroredCharacters: ['d'] },
])('is true after a run with %j', (overrides) => {
  expect(needsPractice(buildRun(overrides))).toBe(true);
});

test.each([{}, { writeAttempts: 2 }, { speakOutcome: 'skipped' }])(
  'is false after a run with %j',
  (overrides) => {
    expect(needsPractice(buildRun(overrides))).toBe(false);
  },
);

test('is false for a level that was never completed', () => {
  expect(needsPractice(undefined)).toBe(false);
});
