import { createInkLine } from '../../../src/adapters/ink/createInkLine';

function createVerticalStroke({ x = 0, fromY = 0, toY = 100 }) {
  return [
    { x, y: fromY, t: 0 },
    { x, y: toY, t: 16.7 },
  ];
}

test('keeps a small letter at its position between the ruled lines', () => {
  const line = createInkLine([createVerticalStroke({ fromY: 50, toY: 100 })]);

  expect(line).toMatchObject({ strokes: [[{ y: 50 }, { y: 100 }]], height: 150 });
});

test('extends the writing area to ink beyond the ruled lines', () => {
  const line = createInkLine([createVerticalStroke({ fromY: -20, toY: 170 })]);

  expect(line).toMatchObject({ strokes: [[{ y: 0 }, { y: 190 }]], height: 190 });
});

test('centers a stroke without width in a writing area with a width', () => {
  const line = createInkLine([createVerticalStroke({ x: -300 })]);

  expect(line).toMatchObject({ strokes: [[{ x: 25 }, { x: 25 }]], width: 50 });
});

test('rounds timestamps to whole milliseconds', () => {
  const line = createInkLine([createVerticalStroke({})]);

  expect(line.strokes).toMatchObject([[{ t: 0 }, { t: 17 }]]);
});
