import { getGridColumns } from '../../../src/components/adult/getGridColumns';

test.each([
  { screenWidth: 360, minCellWidth: 100, columnCount: 3 },
  { screenWidth: 360, minCellWidth: 150, columnCount: 2 },
  { screenWidth: 360, minCellWidth: 300, columnCount: 1 },
  { screenWidth: 360, minCellWidth: 525, columnCount: 1 },
  { screenWidth: 1180, minCellWidth: 150, columnCount: 4 },
])(
  'a row holds $columnCount cells of $minCellWidth dp on a screen of $screenWidth dp',
  ({ screenWidth, minCellWidth, columnCount }) => {
    expect(getGridColumns(screenWidth, minCellWidth).columnCount).toBe(columnCount);
  },
);

test('two cells and their gap fill the 328 dp column of a small phone', () => {
  expect(getGridColumns(360, 150).cellWidth).toBe(159);
});
