import { builtInLevels } from '../../src/content/levels';
import { pressButton } from '../support/app/pressButton';
import { traceRemainingGlyphs } from '../support/levelPlay/drawInk';
import { renderCanvas } from '../support/levelPlay/renderLevelPlayScreen';

// The fake recognizer returns no candidates, so only the traced ink can complete a level.
test.each(builtInLevels)('stores 3 stars for tracing the guide of $id', async ({ id, word }) => {
  const { stores } = await renderCanvas(word);

  await traceRemainingGlyphs();
  await pressButton('Done');

  expect(stores.progress.getStarCount(id)).toBe(3);
});
