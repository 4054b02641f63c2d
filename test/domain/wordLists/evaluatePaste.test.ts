import { evaluatePaste } from '../../../src/domain/wordLists/evaluatePaste';

test('accepts a paste that fills the list exactly', () => {
  expect(evaluatePaste('cat, dog', 48)).toEqual({ status: 'accepted', entries: ['cat', 'dog'] });
});

test('counts the existing words toward the limit of 50', () => {
  expect(evaluatePaste('cat, dog', 49)).toEqual({ status: 'tooManyWords', excessCount: 1 });
});

test('accepts 10,000 characters', () => {
  expect(evaluatePaste('cat'.padEnd(10_000), 0).status).toBe('accepted');
});

test('refuses 10,001 characters', () => {
  expect(evaluatePaste('cat'.padEnd(10_001), 0).status).toBe('tooLong');
});
