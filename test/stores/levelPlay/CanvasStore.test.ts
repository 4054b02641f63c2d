import { FakeEffectPlayer } from '../../../dev/fakes/FakeEffectPlayer';
import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { CanvasStore } from '../../../src/stores/levelPlay/CanvasStore';
import { advanceTime, launchStores } from '../../support/stores/launchStores';
import { drawStrokes, traceText } from '../../support/stores/playLevel';

async function createCanvas(text) {
  const { stores } = await launchStores();
  return new CanvasStore(text, { voice: stores.voice, effectPlayer: new FakeEffectPlayer() });
}

test('slides to the next glyph after a match', async () => {
  const canvas = await createCanvas('dog');

  drawStrokes(canvas, getGuideStrokes('d'));
  await advanceTime(1000);

  expect(canvas.currentGlyph.character).toBe('o');
});

test('stays on a glyph that is partly traced', async () => {
  const canvas = await createCanvas('dog');

  drawStrokes(canvas, getGuideStrokes('d').slice(0, 1));
  await advanceTime(5000);

  expect(canvas.currentGlyph.character).toBe('d');
});

test('does not slide under a finger', async () => {
  const canvas = await createCanvas('dog');
  drawStrokes(canvas, getGuideStrokes('d'));

  canvas.beginTouch();
  await advanceTime(5000);

  expect(canvas.currentGlyph.character).toBe('d');
});

test('moves on from unmatched ink with the arrow', async () => {
  const canvas = await createCanvas('dog');
  drawStrokes(canvas, getGuideStrokes('x'));

  canvas.showNextGlyph();

  expect(canvas.currentGlyph.character).toBe('o');
});

test('does not move on from an empty glyph', async () => {
  const canvas = await createCanvas('dog');

  canvas.showNextGlyph();

  expect(canvas.currentGlyph.character).toBe('d');
});

test('skips a space', async () => {
  const canvas = await createCanvas('a b');

  traceText(canvas, 'a');

  expect(canvas.currentGlyph.character).toBe('b');
});

test('erases only the current glyph on Clear', async () => {
  const canvas = await createCanvas('do');
  traceText(canvas, 'do');

  canvas.clearGlyph();

  expect(canvas.glyphs.map((glyph) => glyph.assessment)).toEqual(['matched', 'empty']);
});

test('goes back one glyph, past a space, on Clear without ink', async () => {
  const canvas = await createCanvas('a b');
  traceText(canvas, 'a');

  canvas.clearGlyph();

  expect(canvas.currentGlyph.character).toBe('a');
});
