import { getHomeLayout } from '../../src/screens/home/getHomeLayout';

/** A 360x640 phone without its status bar and its three-button navigation bar. */
const smallestSafeArea = { width: 360, height: 568, isTablet: false };

test('keeps eight tiles at least 96 dp high on the smallest phone', () => {
  expect(getHomeLayout(8, smallestSafeArea).tileHeight).toBeGreaterThanOrEqual(96);
});

test('leaves room for the 96 dp play button and its margin on the smallest phone', () => {
  expect(getHomeLayout(8, smallestSafeArea).headerHeight).toBeGreaterThanOrEqual(96 + 16);
});

test('gives the first of seven tiles the whole row of a phone', () => {
  const { firstTileWidth, margin } = getHomeLayout(7, smallestSafeArea);

  expect(firstTileWidth).toBe(smallestSafeArea.width - 2 * margin);
});

test('gives eight tiles the same width on a phone', () => {
  const { firstTileWidth, tileWidth } = getHomeLayout(8, smallestSafeArea);

  expect(firstTileWidth).toBe(tileWidth);
});
