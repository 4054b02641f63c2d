import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getGlyph } from '../../../src/domain/ink/glyphTable';
import type { Point } from '../../../src/domain/ink/stroke';
import { advanceTime } from '../../support/app/advanceTime';
import { pressButton } from '../../support/app/pressButton';
import { CanvasTouches } from '../../support/levelPlay/CanvasTouches';
import { drawInk, toCanvasPoints } from '../../support/levelPlay/drawInk';
import { submitInk, submitScribbles } from '../../support/levelPlay/playLevel';
import { queryDecorations } from '../../support/levelPlay/queryDecorations';
import { renderCanvas, renderLevelPlayScreen } from '../../support/levelPlay/renderLevelPlayScreen';
import { createMirroredTrace, createTrace } from '../../support/levelPlay/sampleInk';

/** The idle delay plus time for the spoken instruction. */
const IDLE_PROMPT_MS = 9500;

function getMarkerCenter(): Point {
  const { left, top, width } = StyleSheet.flatten(queryDecorations('start-marker')[0]?.props.style);
  return { x: left + width / 2, y: top + width / 2 };
}

function isGlyphDrawn(character: string): boolean {
  return screen.UNSAFE_queryAllByProps({ d: getGlyph(character).strokePaths.join('') }).length > 0;
}

function isPointedAt(buttonName: string): boolean {
  const button = screen.getByRole('button', { name: buttonName });
  return within(button).queryByTestId('pointing-hand') !== null;
}

describe('demonstration', () => {
  test('plays once when the canvas appears', async () => {
    await renderCanvas('L');
    expect(queryDecorations('demonstration')).toHaveLength(1);

    await advanceTime(4000);

    expect(queryDecorations('demonstration')).toHaveLength(0);
  });

  test('stops at a touch', async () => {
    await renderCanvas('A');

    await new CanvasTouches().pressPointer(0, { x: 50, y: 50 });

    expect(queryDecorations('demonstration')).toHaveLength(0);
  });

  test('plays again after a scribble', async () => {
    await renderCanvas('A');

    await submitScribbles(1);

    expect(queryDecorations('demonstration')).toHaveLength(1);
  });
});

describe('feedback on the canvas', () => {
  test('moves the start marker to the bar of A after its two sides', async () => {
    await renderCanvas('A');

    await drawInk(createTrace('A').slice(0, 2));

    const expectedCenters = toCanvasPoints([{ x: 14, y: 64 }]).map(({ x, y }) => ({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    }));
    expect([getMarkerCenter()]).toEqual(expectedCenters);
  });

  test('turns a matched glyph green', async () => {
    await renderCanvas('A');

    await drawInk(createTrace('A'));

    expect(queryDecorations('matched-guide')).toHaveLength(1);
  });

  test('sparkles over a matched glyph', async () => {
    await renderCanvas('A');

    await drawInk(createTrace('A'));

    expect(queryDecorations('sparkles')).toHaveLength(1);
  });

  test('flips a mirrored glyph', async () => {
    await renderCanvas('F');

    await submitInk(createMirroredTrace('F'));

    expect(queryDecorations('mirror-flip')).toHaveLength(1);
  });
});

describe('pointing hand', () => {
  test('points at the arrow in Listen', async () => {
    await renderLevelPlayScreen('A');

    await advanceTime(IDLE_PROMPT_MS);

    expect(isPointedAt('Continue')).toBe(true);
  });

  test('points at the microphone in Speak', async () => {
    await renderLevelPlayScreen('A');
    await pressButton('Continue');

    await advanceTime(IDLE_PROMPT_MS);

    expect(isPointedAt('Say the word')).toBe(true);
  });

  test('points at the canvas, not at Done, while there is no ink', async () => {
    await renderCanvas('A');

    await advanceTime(IDLE_PROMPT_MS);

    expect(queryDecorations('pointing-hand')).toHaveLength(1);
    expect(isPointedAt('Done')).toBe(false);
  });

  test('points at Done once the last glyph has ink', async () => {
    await renderCanvas('A');
    await drawInk(createTrace('A'));

    await advanceTime(IDLE_PROMPT_MS);

    expect(isPointedAt('Done')).toBe(true);
  });
});

describe('writing from memory', () => {
  const options = {
    settings: { isWriteFromMemoryEnabled: true },
    progress: { 'animals-dog': { stars: 3 } },
  } as const;

  test('shows no letter, marker or demonstration', async () => {
    await renderCanvas('dog', options);

    expect([...'dog'].filter(isGlyphDrawn)).toEqual([]);
    expect(queryDecorations(/start-marker|demonstration/)).toHaveLength(0);
  });

  test('reveals only the letters that are written', async () => {
    await renderCanvas('dog', options);

    await drawInk(createTrace('d'));

    expect([...'dog'].filter(isGlyphDrawn)).toEqual(['d']);
  });

  test('shows the guide after a miss', async () => {
    await renderCanvas('dog', options);

    await submitScribbles(1);

    expect(queryDecorations('dark-guide')).toHaveLength(1);
  });

  test('shows the word after a miss', async () => {
    await renderCanvas('dog', options);

    await submitScribbles(1);

    expect([...'dog'].filter(isGlyphDrawn)).toEqual(['d', 'o', 'g']);
  });
});

describe('settings', () => {
  test('prints the word of Listen in capitals when the letter case is capitals', async () => {
    await renderLevelPlayScreen('dog', { settings: { letterCase: 'upper' } });

    expect([...'dogDOG'].filter(isGlyphDrawn)).toEqual(['D', 'O', 'G']);
  });

  test('puts the buttons on the left for a left-handed child', async () => {
    await renderCanvas('A', { settings: { isLeftHanded: true } });

    expect(screen.getByTestId('control-panel')).toHaveStyle({ flexDirection: 'row-reverse' });
  });
});
