import * as fc from 'fast-check';

import { getGridLayout } from '../../src/components/childGrid/getGridLayout';

const shapes = fc.constantFrom('bubble', 'card', 'wideCard');
const screenSizes = fc
  .integer({ min: 360, max: 1400 })
  .map((width) => ({ width, height: 820, isTablet: width >= 600 }));

test('fits three bubbles across the smallest phone', () => {
  const { columnCount } = getGridLayout('bubble', { width: 360, height: 640, isTablet: false });

  expect(columnCount).toBe(3);
});

test('keeps every item at least 96 dp', () => {
  fc.assert(
    fc.property(shapes, screenSizes, (shape, size) => {
      const { itemWidth, itemHeight } = getGridLayout(shape, size);

      expect(Math.min(itemWidth, itemHeight)).toBeGreaterThanOrEqual(96);
    }),
    { seed: 1 },
  );
});

test('keeps a row within the screen', () => {
  fc.assert(
    fc.property(shapes, screenSizes, (shape, size) => {
      const { columnCount, columnGap, itemWidth } = getGridLayout(shape, size);

      expect(columnCount * (itemWidth + columnGap)).toBeLessThanOrEqual(size.width);
    }),
    { seed: 1 },
  );
});
