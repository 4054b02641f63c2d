import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { PointingHand } from '../../../components/PointingHand';
import type { WriteHint } from '../../../domain/writing/writeHelp';
import { useStores } from '../../../stores/useStores';

import type { CanvasLayerProps } from './canvasLayerProps';
import { Demonstration } from './Demonstration';
import { COMPARISON_DURATION_MS } from './HintLayer';
import { MIRROR_FLIP_TOTAL_MS } from './MirrorFlip';
import { StartMarker } from './StartMarker';

const DEMONSTRATION_DELAY_MS = 700;

/** The start marker and the hands. A hidden guide leaves only a hand that points at the canvas. */
export const StrokeGuidance = observer(function StrokeGuidance({
  write,
  viewport,
}: CanvasLayerProps): ReactElement | null {
  const { idlePrompt, settings } = useStores();
  const { canvas } = write;
  const { currentGlyph, hint, isDemonstrating, nextStrokeStart } = canvas;
  const isPointedAt = idlePrompt.isHandVisible && !canvas.hasInk;

  if (write.guideStyle === 'hidden') return isPointedAt ? <PointingHand /> : null;
  if (currentGlyph.assessment === 'matched' || nextStrokeStart === null) return null;

  const marker = (
    <StartMarker
      start={nextStrokeStart}
      viewport={viewport}
      isPointedAt={isPointedAt && !isDemonstrating}
    />
  );
  if (!isDemonstrating) return marker;
  return (
    <Demonstration
      key={`${canvas.glyphIndex}/${write.missCount}`}
      character={currentGlyph.character}
      viewport={viewport}
      delayMs={getDemonstrationDelayMs(hint)}
      isSlow={hint === 'scribble'}
      isLeftHanded={settings.values.isLeftHanded}
      onFinish={canvas.finishDemonstration}
    >
      {marker}
    </Demonstration>
  );
});

/** The hand waits until the hint's own animation has ended. */
function getDemonstrationDelayMs(hint: WriteHint | null): number {
  if (hint === 'mirrored') return MIRROR_FLIP_TOTAL_MS;
  return hint === 'incomplete' ? COMPARISON_DURATION_MS : DEMONSTRATION_DELAY_MS;
}
