import { getSceneryScale } from '../../components/scenery/getSceneryScale';
import { BUTTON_EDGE_HEIGHT, controlSizes, spacing } from '../../components/theme';
import { useDeviceSizes } from '../../components/useDeviceSizes';
import { useSafeAreaSize } from '../../components/useSafeAreaSize';
import type { Size } from '../../domain/touch/glyphViewport';
import type { Stage } from '../../stores/levelPlay/LevelPlayStore';

const phoneSizes = {
  horizontalPadding: spacing.lg,
  topPadding: spacing.sm,
  gap: spacing.md,
  buttonSize: controlSizes.child,
  mainButtonSize: controlSizes.childMain,
  microphoneSize: 112,
  indicatorWidth: 166,
  wordBarHeight: 88,
  sidePanelWidth: 176,
};

const tabletSizes = {
  horizontalPadding: spacing.xxl,
  topPadding: spacing.xl,
  gap: spacing.xl,
  buttonSize: 92,
  mainButtonSize: 132,
  microphoneSize: 154,
  indicatorWidth: 212,
  wordBarHeight: 112,
  sidePanelWidth: 240,
};

/** How far the landmarks extend above and below the horizon, in scenery units. */
const LANDMARK_ASCENT = 38;
const LANDMARK_DESCENT = 36;
/** In a shorter safe area, in dp, the card takes the room of the landmarks. */
const MIN_HEIGHT_FOR_LANDMARKS = 620;
const PANEL_HEIGHT_RATIO = 0.17;

export interface PlayLayout extends Readonly<Record<keyof typeof phoneSizes, number>> {
  readonly isLandscape: boolean;
  /** The landmarks stand in a strip of their own below the card. The canvas leaves them no room. */
  readonly hasLandmarks: boolean;
  /** The card or the canvas. */
  readonly contentSize: Size;
  /** The mascot and the stage's buttons: below the content, or beside it in landscape. */
  readonly panelSize: Size;
  readonly wordBarWidth: number;
  readonly groundHeight: number;
}

/** Computes the sizes in dp from the window, so that the first frame needs no measurement. */
export function usePlayLayout(stage: Stage): PlayLayout {
  const { width, height } = useSafeAreaSize();
  const sizes = useDeviceSizes(phoneSizes, tabletSizes);
  const { horizontalPadding, topPadding, gap, buttonSize, sidePanelWidth } = sizes;
  const bodyWidth = width - 2 * horizontalPadding;
  const bodyHeight = height - topPadding - buttonSize - gap;

  const isWriting = stage === 'write';
  const hasLandmarks = !isWriting && height >= MIN_HEIGHT_FOR_LANDMARKS;
  const sceneryScale = getSceneryScale(width);
  const landmarksHeight = hasLandmarks ? (LANDMARK_ASCENT + LANDMARK_DESCENT) * sceneryScale : 0;
  const horizonOffset = LANDMARK_DESCENT * sceneryScale;

  if (width > height) {
    const panelHeight = bodyHeight - horizontalPadding;
    return {
      ...sizes,
      isLandscape: true,
      hasLandmarks,
      contentSize: {
        width: bodyWidth - sidePanelWidth - gap,
        height: panelHeight - landmarksHeight,
      },
      panelSize: { width: sidePanelWidth, height: panelHeight },
      wordBarWidth: bodyWidth - 2 * buttonSize - sizes.indicatorWidth - 3 * gap,
      groundHeight:
        (hasLandmarks ? horizontalPadding : height * PANEL_HEIGHT_RATIO) + horizonOffset,
    };
  }

  const largestButtonSize = isWriting ? sizes.mainButtonSize : sizes.microphoneSize;
  const panelHeight = Math.max(
    largestButtonSize + BUTTON_EDGE_HEIGHT + 2 * gap,
    height * PANEL_HEIGHT_RATIO,
  );
  return {
    ...sizes,
    isLandscape: false,
    hasLandmarks,
    contentSize: isWriting
      ? { width: bodyWidth, height: bodyHeight - panelHeight - sizes.wordBarHeight - gap }
      : { width: bodyWidth - 2 * gap, height: bodyHeight - panelHeight - landmarksHeight },
    panelSize: { width: bodyWidth, height: panelHeight },
    wordBarWidth: bodyWidth,
    groundHeight: panelHeight + horizonOffset,
  };
}
