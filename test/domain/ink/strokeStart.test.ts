import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { createStrokeStart } from '../../../src/domain/ink/strokeStart';

test('gives the position and direction at which a stroke starts', () => {
  expect(getGuideStrokes('T').map(createStrokeStart)).toEqual([
    { x: 35, y: 0, angleDegrees: 90 },
    { x: 0, y: 0, angleDegrees: 0 },
  ]);
});
