import * as fc from 'fast-check';

import { getGridLayout } from '../../src/components/childGrid/getGridLayout';

const shapes = fc.constantFrom('bubble', 'card', 'wideCard');
const itemCounts = fc.integer({ min: 1, max: 50 });
const screenSizes = fc
  .integer({ min: 360, max: 1400 })
  .map((width) => ({ width, height: 820, isTablet: width >= 600 }));

test('fits three bubbles across the smallest phone', () => {
  const { columnCount } = getGridLayout('bubble', 26, { width: 360, height: 640, isTablet: false });

  expect(columnCount).toBe(3);
});

test('gives the ground the height that a short list leaves', () => {
  const phone = { width: 390, height: 763, isTablet: false };

  expect(getGridLayout('wideCard', 2, phone).groundHeight).toBeGreaterThan(
    getGridLayout('wideCard', 50, phone).groundHeight,
  );
});

test('keeps every item at least 96 dp', () => {
  fc.assert(
    fc.property(shapes, itemCounts, screenSizes, (shape, itemCount, size) => {
      const { itemSize } = getGridLayout(shape, itemCount, size);

      expect(Math.min(itemSize.width, itemSize.height)).toBeGreaterThanOrEqual(96);
    }),
    { seed: 1 },
  );
});

test('keeps a row within the screen', () => {
  fc.assert(
    fc.property(shapes, itemCounts, screenSizes, (shape, itemCount, size) => {
      const { columnCount, columnWidth } = getGridLayout(shape, itemCount, size);

      expect(columnCount * columnWidth).toBeLessThanOrEqual(size.width);
    }),
    { seed: 1 },
  );
});
