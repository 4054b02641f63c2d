import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';

import { ChildPressable } from '../ChildPressable';
import { Entrance } from '../Entrance';
import { LoopAnimation } from '../LoopAnimation';
import { accents, BUTTON_EDGE_HEIGHT, colors } from '../theme';

const RING_WIDTH = 6;
const HALO_WIDTH = 12;
const GLOW_DURATION_MS = 1600;
const MAX_STAGGER_INDEX = 12;

const glow: CSSAnimationKeyframes = {
  '0%': { opacity: 1 },
  '50%': { opacity: 0.2 },
  '100%': { opacity: 1 },
};

export interface GridCell {
  readonly index: number;
  readonly width: number;
  readonly height: number;
}

interface GridItemProps
  extends GridCell, Omit<ComponentProps<typeof ChildPressable>, 'isInScrollView' | 'isSelected'> {
  /** Marks the item as the one to play next. */
  readonly isHighlighted: boolean;
}

export function GridItem({
  index,
  isHighlighted,
  edgeColor,
  ...pressableProps
}: GridItemProps): ReactElement {
  const getOutlineStyle = (outlineWidth: number): ViewStyle => ({
    top: -outlineWidth,
    right: -outlineWidth,
    bottom: -outlineWidth - BUTTON_EDGE_HEIGHT / 2,
    left: -outlineWidth,
    borderRadius: pressableProps.borderRadius + outlineWidth,
  });
  return (
    <Entrance staggerIndex={Math.min(index, MAX_STAGGER_INDEX)}>
      {isHighlighted && (
        <>
          <LoopAnimation
            keyframes={glow}
            durationMs={GLOW_DURATION_MS}
            style={[styles.halo, getOutlineStyle(HALO_WIDTH)]}
          />
          <View style={[styles.ring, getOutlineStyle(RING_WIDTH)]} />
        </>
      )}
      <ChildPressable
        {...pressableProps}
        edgeColor={isHighlighted ? accents.amber.border : edgeColor}
        isSelected={isHighlighted}
        isInScrollView
      />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', backgroundColor: colors.highlightHalo },
  ring: { position: 'absolute', backgroundColor: accents.amber.fill },
});
