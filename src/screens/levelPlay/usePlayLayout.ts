import { BUTTON_EDGE_HEIGHT, controlSizes, spacing } from '../../components/theme';
import { useSafeAreaSize } from '../../components/useSafeAreaSize';
import type { Size } from '../../domain/touch/glyphViewport';
import type { Stage } from '../../stores/levelPlay/LevelPlayStore';

/** All sizes are in dp. */
interface DeviceSizes {
  readonly horizontalPadding: number;
  readonly topPadding: number;
  readonly gap: number;
  readonly buttonSize: number;
  readonly mainButtonSize: number;
  readonly wordBarHeight: number;
}

const phoneSizes: DeviceSizes = {
  horizontalPadding: spacing.lg,
  topPadding: spacing.sm,
  gap: spacing.md,
  buttonSize: controlSizes.child,
  mainButtonSize: controlSizes.childMain,
  wordBarHeight: 88,
};

const tabletSizes: DeviceSizes = {
  horizontalPadding: spacing.xxl,
  topPadding: spacing.xl,
  gap: spacing.xl,
  buttonSize: 92,
  mainButtonSize: 132,
  wordBarHeight: 112,
};

/** The width of the stage indicator relative to `buttonSize`. */
export const INDICATOR_WIDTH_RATIO = 2.3;
const SIDE_PANEL_WIDTH = 240;
/** How far the scenery's buildings extend below the horizon on a phone. */
const SCENERY_DEPTH = 56;
/** The share of the screen's height below the card of Listen and Speak. */
const CARD_PANEL_HEIGHT_RATIO = 0.25;

export interface PlayLayout extends DeviceSizes {
  readonly isLandscape: boolean;
  /** The card or the canvas. */
  readonly contentSize: Size;
  /** The mascot and the stage's buttons: below the content, or beside it in landscape. */
  readonly panelSize: Size;
  readonly wordBarWidth: number;
  readonly groundHeight: number;
}

/** Computes the sizes from the window, so that the first frame needs no measurement. */
export function usePlayLayout(stage: Stage): PlayLayout {
  const { width, height, isTablet } = useSafeAreaSize();
  const sizes = isTablet ? tabletSizes : phoneSizes;
  const { horizontalPadding, topPadding, gap, buttonSize, mainButtonSize, wordBarHeight } = sizes;
  const bodyWidth = width - 2 * horizontalPadding;
  const bodyHeight = height - topPadding - buttonSize - gap;

  if (width > height) {
    const contentHeight = bodyHeight - horizontalPadding;
    return {
      ...sizes,
      isLandscape: true,
      contentSize: { width: bodyWidth - SIDE_PANEL_WIDTH - gap, height: contentHeight },
      panelSize: { width: SIDE_PANEL_WIDTH, height: contentHeight },
      wordBarWidth: bodyWidth - (2 + INDICATOR_WIDTH_RATIO) * buttonSize - 3 * gap,
      groundHeight: height * CARD_PANEL_HEIGHT_RATIO,
    };
  }

  const isWriting = stage === 'write';
  const panelHeight = isWriting
    ? Math.max(mainButtonSize + 2 * gap + BUTTON_EDGE_HEIGHT, height * 0.17)
    : height * CARD_PANEL_HEIGHT_RATIO;
  const contentHeight = bodyHeight - panelHeight - (isWriting ? wordBarHeight + gap : gap);
  return {
    ...sizes,
    isLandscape: false,
    contentSize: { width: bodyWidth - (isWriting ? 0 : 2 * gap), height: contentHeight },
    panelSize: { width: bodyWidth, height: panelHeight },
    wordBarWidth: bodyWidth,
    // On a phone the canvas hides the scenery's buildings, so that the buttons stand on plain grass.
    groundHeight: isWriting && !isTablet ? panelHeight + SCENERY_DEPTH : panelHeight * 0.82,
  };
}
