import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { Point } from '../../../src/domain/ink/stroke';
import { formatSmoothPath } from '../../../src/domain/touch/formatSmoothPath';
import { MAX_STROKE_POINT_COUNT } from '../../../src/domain/touch/pointerTracking';
import { advanceTime } from '../../support/app/advanceTime';
import { pressButton } from '../../support/app/pressButton';
import { CanvasTouches } from '../../support/levelPlay/CanvasTouches';
import { drawInk, getCurrentGlyph, toCanvasPoints } from '../../support/levelPlay/drawInk';
import { queryDecorations } from '../../support/levelPlay/queryDecorations';
import { renderCanvas } from '../../support/levelPlay/renderLevelPlayScreen';
import { createTrace } from '../../support/levelPlay/sampleInk';

const FINGER_ID = 0;
const OTHER_ID = 1;
const FRAME_MS = 20;

const line = [0, 50, 100].map((y) => ({ x: 10, y }));
const otherLine = [0, 50, 100].map((y) => ({ x: 60, y }));
/** In dp. */
const palmJitter = [0, 4, -3, 5, -4].map((offset) => ({ x: 300 + offset, y: 400 - offset }));

function createZigzag(pointCount: number): Point[] {
  return Array.from({ length: pointCount }, (_, index) => ({ x: 40 * (index % 2), y: index / 10 }));
}

function getStaticPaths(): string[] {
  return queryDecorations('ink-stroke').map((path) => path.props.d);
}

async function getLivePath(): Promise<string> {
  await advanceTime(FRAME_MS);
  const path = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.testID === 'live-ink');
  return path?.props.jestAnimatedProps.value.d;
}

async function renderTouchableCanvas(word = 'A'): Promise<CanvasTouches> {
  await renderCanvas(word);
  return new CanvasTouches();
}

describe('rendering', () => {
  test('draws a 200-point stroke without a React commit', async () => {
    const { onCommit } = await renderCanvas('A');
    const touches = new CanvasTouches();
    const points = toCanvasPoints(createZigzag(200));
    await touches.startStroke(FINGER_ID, points.slice(0, 1));
    onCommit.mockClear();

    await touches.movePointer(FINGER_ID, points.slice(1));

    expect(await getLivePath()).toBe(formatSmoothPath(points));
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('keeps a finished stroke in the live layer until the static layer shows it', async () => {
    await renderCanvas('A');

    await drawInk([line]);

    expect(getStaticPaths()).toEqual([formatSmoothPath(line)]);
    expect(await getLivePath()).toBe(formatSmoothPath(toCanvasPoints(line)));
  });

  test('empties the live layer after the handover', async () => {
    await renderCanvas('A');
    await drawInk([line]);

    await advanceTime(200);

    expect(await getLivePath()).toBe('');
  });

  test('moves the start of a very long stroke to the static layer while it continues', async () => {
    const touches = await renderTouchableCanvas();

    await touches.startStroke(
      FINGER_ID,
      toCanvasPoints(createZigzag(2.5 * MAX_STROKE_POINT_COUNT)),
    );

    expect(getStaticPaths()).toHaveLength(2);
  });
});

describe('several pointers', () => {
  test('draws only the finger when a palm rests first', async () => {
    const touches = await renderTouchableCanvas();
    await touches.startStroke(OTHER_ID, palmJitter);

    await touches.startStroke(FINGER_ID, toCanvasPoints(line));
    await touches.liftPointer(FINGER_ID);
    await touches.liftPointer(OTHER_ID);

    expect(getStaticPaths()).toEqual([formatSmoothPath(line)]);
  });

  test('continues the stroke when a palm lands and lifts during it', async () => {
    const touches = await renderTouchableCanvas();
    await touches.startStroke(FINGER_ID, toCanvasPoints(line.slice(0, 2)));

    await touches.startStroke(OTHER_ID, palmJitter);
    await touches.liftPointer(OTHER_ID);
    await touches.movePointer(FINGER_ID, toCanvasPoints(line.slice(2)));
    await touches.liftPointer(FINGER_ID);

    expect(getStaticPaths()).toEqual([formatSmoothPath(line)]);
  });

  test('leaves no ink for a second moving finger', async () => {
    const touches = await renderTouchableCanvas();
    await touches.startStroke(FINGER_ID, toCanvasPoints(line));

    await touches.startStroke(OTHER_ID, toCanvasPoints(otherLine));
    await touches.liftPointer(FINGER_ID);
    await touches.liftPointer(OTHER_ID);

    expect(getStaticPaths()).toEqual([formatSmoothPath(line)]);
  });

  test('slides to the next glyph while a palm rests', async () => {
    const touches = await renderTouchableCanvas('dog');
    await touches.startStroke(OTHER_ID, palmJitter);

    await drawInk(createTrace('d'));
    await touches.movePointer(OTHER_ID, palmJitter);

    expect(await screen.findByLabelText('Write o here, 2 of 3')).toBeOnTheScreen();
  });

  test('slides on after a timeout when a palm lands on a matched glyph and stays', async () => {
    const touches = await renderTouchableCanvas('dog');
    await drawInk(createTrace('d'));

    await touches.startStroke(OTHER_ID, palmJitter);
    await advanceTime(5000);

    expect(getCurrentGlyph().character).toBe('o');
  });

  test('finishes the native gesture only when the last pointer lifts', async () => {
    const touches = await renderTouchableCanvas();
    await touches.startStroke(OTHER_ID, palmJitter);
    await touches.startStroke(FINGER_ID, toCanvasPoints(line));

    await touches.liftPointer(OTHER_ID);
    expect(touches.stateManager.fail).not.toHaveBeenCalled();

    await touches.liftPointer(FINGER_ID);
    expect(touches.stateManager.fail).toHaveBeenCalledTimes(1);
  });
});

describe('one pointer', () => {
  test('keeps earlier strokes when the finger lifts', async () => {
    await renderCanvas('A');

    await drawInk([line, otherLine]);

    expect(getStaticPaths()).toEqual([formatSmoothPath(line), formatSmoothPath(otherLine)]);
  });

  test('keeps one stroke when the finger leaves the canvas and returns', async () => {
    await renderCanvas('A');
    const stroke = [50, 900, 60].map((y) => ({ x: 10, y }));

    await drawInk([stroke]);

    expect(getStaticPaths()).toEqual([formatSmoothPath(stroke)]);
  });

  test('draws the whole stroke of a finger that waits a long time before it moves', async () => {
    const touches = await renderTouchableCanvas();
    await touches.startStroke(FINGER_ID, toCanvasPoints(line.slice(0, 1)));
    await advanceTime(5000);

    await touches.movePointer(FINGER_ID, toCanvasPoints(line.slice(1)));
    await touches.liftPointer(FINGER_ID);

    expect(getStaticPaths()).toEqual([formatSmoothPath(line)]);
  });

  test('matches an i whose dot is tapped', async () => {
    await renderCanvas('I', { settings: { letterCase: 'lower' } });
    await drawInk(createTrace('i').slice(0, 1));

    await drawInk([[{ x: 0, y: 25 }]]);

    expect(queryDecorations('matched-guide')).toHaveLength(1);
  });

  test('keeps the ink of a cancelled stroke', async () => {
    const touches = await renderTouchableCanvas();
    await touches.startStroke(FINGER_ID, toCanvasPoints(line));

    await touches.cancelPointer(FINGER_ID);

    expect(getStaticPaths()).toEqual([formatSmoothPath(line)]);
  });

  test('leaves no dot for a cancelled touch', async () => {
    const touches = await renderTouchableCanvas();
    await touches.startStroke(FINGER_ID, palmJitter);

    await touches.cancelPointer(FINGER_ID);

    expect(getStaticPaths()).toEqual([]);
  });
});

describe('changes during a touch', () => {
  test('does not slide under a finger', async () => {
    const touches = await renderTouchableCanvas('dog');
    await drawInk(createTrace('d'));

    await touches.pressPointer(FINGER_ID, { x: 100, y: 100 });
    await advanceTime(3000);

    expect(getCurrentGlyph().character).toBe('d');
  });

  test('ends the slide at once when a stroke starts during it', async () => {
    const touches = await renderTouchableCanvas('dog');
    await drawInk([line]);
    await pressButton('Next letter');
    await advanceTime(FRAME_MS);

    await touches.startStroke(FINGER_ID, toCanvasPoints(otherLine));
    await advanceTime(FRAME_MS);

    const [currentLayer] = queryDecorations('glyph-layer-1');
    expect(getAnimatedStyle(currentLayer).transform).toEqual([
      { translateX: 0 },
      { translateY: 0 },
    ]);
  });

  test('gives a stroke that starts during the slide to the new glyph', async () => {
    await renderCanvas('pig');
    await drawInk([line]);
    await pressButton('Next letter');

    await drawInk([otherLine]);

    expect(getStaticPaths()).toEqual([formatSmoothPath(otherLine)]);
  });

  test('drops the stroke in progress when the glyph changes', async () => {
    const touches = await renderTouchableCanvas('dog');
    await drawInk([line]);
    await touches.startStroke(FINGER_ID, toCanvasPoints(otherLine));

    await pressButton('Next letter');
    await touches.movePointer(FINGER_ID, toCanvasPoints(line));
    await touches.liftPointer(FINGER_ID);

    expect(await getLivePath()).toBe('');
    expect(getStaticPaths()).toEqual([]);
  });

  test('keeps finished ink and draws again after the app is backgrounded mid-stroke', async () => {
    const { appLifecycle } = (await renderCanvas('A')).services;
    await drawInk([line]);
    await new CanvasTouches().startStroke(OTHER_ID, toCanvasPoints(createZigzag(5)));

    await act(async () => appLifecycle.setForeground(false));
    await act(async () => appLifecycle.setForeground(true));
    await drawInk([otherLine]);

    expect(getStaticPaths()).toEqual([formatSmoothPath(line), formatSmoothPath(otherLine)]);
  });
});
