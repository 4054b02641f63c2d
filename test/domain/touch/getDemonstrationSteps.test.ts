import { getDistance } from '../../../src/domain/ink/geometry/getDistance';
import { glyphCharacters } from '../../../src/domain/ink/glyphTable';
import { getDemonstrationSteps } from '../../../src/domain/touch/getDemonstrationSteps';

test('starts the strokes of H in writing order, and lifts between them', () => {
  const steps = getDemonstrationSteps('H');

  const strokeStarts = steps.filter(
    (step, index) => step.isDrawing && !steps[index - 1]?.isDrawing,
  );

  expect(strokeStarts).toMatchObject([
    { x: 0, y: 0 },
    { x: 64, y: 0 },
    { x: 0, y: 50 },
  ]);
});

test('moves the hand without a jump in every glyph', () => {
  const stepLengths = glyphCharacters
    .map(getDemonstrationSteps)
    .flatMap((steps) => steps.map((step, index) => getDistance(step, steps[index + 1] ?? step)));

  expect(Math.max(...stepLengths)).toBeLessThan(4);
});
