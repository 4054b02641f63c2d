import { getSampleGridLayout } from '../../src/screens/collectionReport/getSampleGridLayout';

test.each([
  { kind: 'letter', screenWidth: 360, fontScale: 1, columnCount: 3 },
  { kind: 'word', screenWidth: 360, fontScale: 1, columnCount: 2 },
  { kind: 'word', screenWidth: 360, fontScale: 2, columnCount: 1 },
  { kind: 'word', screenWidth: 360, fontScale: 3.5, columnCount: 1 },
  { kind: 'word', screenWidth: 1180, fontScale: 1, columnCount: 4 },
] as const)(
  'a row holds $columnCount $kind cells at $screenWidth dp and font scale $fontScale',
  ({ kind, screenWidth, fontScale, columnCount }) => {
    expect(getSampleGridLayout([{ kind }], screenWidth, fontScale).columnCount).toBe(columnCount);
  },
);

test('two cells and their gap fill the 328 dp column of a small phone', () => {
  expect(getSampleGridLayout([{ kind: 'word' }], 360, 1).cellWidth).toBe(159);
});
