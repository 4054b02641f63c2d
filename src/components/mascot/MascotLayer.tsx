import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { LoopAnimation } from '../LoopAnimation';

import { usePoseTransition } from './usePoseTransition';

interface MascotLayerProps {
  /** `[x, y, width, height]` of the part in the 240x210 drawing. */
  readonly bounds: readonly [number, number, number, number];
  /** dp per drawing unit. */
  readonly scale: number;
  /** A change is animated. */
  readonly transform?: ViewStyle['transform'];
  readonly transformOrigin?: string;
  readonly loop?: ComponentProps<typeof LoopAnimation>;
  /** SVG elements in drawing coordinates. */
  readonly children: ReactNode;
}

/** One part of the mascot. Only its views move, because Android rasterizes an Svg on each update. */
export function MascotLayer({
  bounds,
  scale,
  transform,
  transformOrigin = 'center',
  loop,
  children,
}: MascotLayerProps): ReactElement {
  const poseTransition = usePoseTransition();
  const [left, top, width, height] = bounds.map((length) => length * scale);
  const drawing = (
    <Svg width={width} height={height} viewBox={bounds.join(' ')}>
      {children}
    </Svg>
  );
  return (
    <Animated.View
      style={[
        styles.layer,
        poseTransition,
        { left, top, transformOrigin },
        transform !== undefined && { transform },
      ]}
    >
      {loop ? (
        <LoopAnimation {...loop} style={{ transformOrigin }}>
          {drawing}
        </LoopAnimation>
      ) : (
        drawing
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
