import { getInkAtTime } from '../../src/screens/levelReport/getInkAtTime';

const stem = [
  { x: 0, y: 50, t: 0 },
  { x: 20, y: 100, t: 400 },
];
const dot = [{ x: 0, y: 25, t: 600 }];

test('interpolates the position between two points', () => {
  expect(getInkAtTime([stem, dot], 200)).toEqual([[stem[0], { x: 10, y: 75, t: 200 }]]);
});

test('adds nothing while the finger is lifted', () => {
  expect(getInkAtTime([stem, dot], 500)).toEqual([stem]);
});

test('returns every stroke from the last timestamp on', () => {
  expect(getInkAtTime([stem, dot], 600)).toEqual([stem, dot]);
});

test('draws points with equal timestamps together', () => {
  const stroke = stem.map((point) => ({ ...point, t: 0 }));

  expect(getInkAtTime([stroke], 0)).toEqual([stroke]);
});
