import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import type { Stroke } from '../../../src/domain/ink/stroke';
import type { CanvasStore } from '../../../src/stores/levelPlay/CanvasStore';
import type { LevelPlayStore } from '../../../src/stores/levelPlay/LevelPlayStore';
import type { WriteStageStore } from '../../../src/stores/levelPlay/WriteStageStore';
import { createAction } from '../action';
import type { Action } from '../action';

const STRAY_STROKE: Stroke = [
  { x: 0, y: 20, t: 0 },
  { x: 60, y: 24, t: 200 },
];

/** Returns the controls of the level's current stage. A control that is hidden has weight 0. */
export function getLevelActions(levelPlay: LevelPlayStore): Action[] {
  const { listen, speak, stage, write } = levelPlay;
  const replayAction = createAction('replay', 3, levelPlay.replayWord);
  switch (stage) {
    case 'listen':
      return [
        replayAction,
        createAction('forward', listen.hasHeardWord ? 60 : 0, listen.finishStage),
      ];
    case 'speak':
      return [replayAction, createAction('microphone', 25, speak.pressMicrophone)];
    case 'write':
      return [replayAction, ...getWriteActions(write)];
  }
}

function getWriteActions(write: WriteStageStore): Action[] {
  const { canvas } = write;
  return [
    createAction('trace the guide', canvas.hasInk ? 2 : 35, () =>
      drawStrokes(canvas, getGuideStrokes(canvas.currentGlyph.character)),
    ),
    createAction('draw a stray stroke', 3, () => drawStrokes(canvas, [STRAY_STROKE])),
    createAction('submit a stray stroke', 20, () => {
      drawStrokes(canvas, [STRAY_STROKE]);
      return write.submitWriting();
    }),
    createAction('touch the canvas', 2, canvas.beginTouch),
    createAction('finish the stroke', canvas.isTouched ? 10 : 0, () =>
      canvas.endTouch(STRAY_STROKE),
    ),
    createAction('cancel the touch', canvas.isTouched ? 10 : 0, () => canvas.endTouch(null)),
    createAction('next glyph', canvas.isLastGlyph ? 0 : 10, canvas.showNextGlyph),
    createAction('clear', 3, canvas.clearGlyph),
    createAction('done', canvas.isLastGlyph && canvas.hasInk ? 50 : 3, write.submitWriting),
    createAction('skip', write.canSkip ? 40 : 0, write.skipWriting),
  ];
}

function drawStrokes(canvas: CanvasStore, strokes: readonly Stroke[]): void {
  for (const stroke of strokes) {
    canvas.beginTouch();
    canvas.endTouch(stroke);
  }
}
