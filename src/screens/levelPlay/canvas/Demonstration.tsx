import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Entrance } from '../../../components/Entrance';
import { Picture } from '../../../components/Picture';
import { accents } from '../../../components/theme';
import { getDemonstrationSteps } from '../../../domain/touch/getDemonstrationSteps';
import { type GlyphViewport, toCanvasPoint } from '../../../domain/touch/glyphViewport';

import { AnimatedStrokePath } from './AnimatedStrokePath';
import { INK_WIDTH } from './canvasStyle';
import { ViewportSvg } from './ViewportSvg';

const STEP_DURATION_MS = 10;
const SLOW_STEP_DURATION_MS = 16;
/** In glyph units. */
const HAND_SIZE = 28;
/** The fingertip in the picture of the hand, as fractions of its size. */
const FINGERTIP = { x: 0.41, y: 0.08 };

interface DemonstrationProps {
  readonly character: string;
  readonly viewport: GlyphViewport;
  readonly delayMs: number;
  readonly isSlow: boolean;
  readonly isLeftHanded: boolean;
  readonly onFinish: () => void;
  /** Drawn above the trail and below the hand. */
  readonly children: ReactNode;
}

/** A hand writes `character` once. The movement is the lesson, so it plays with reduced motion too. */
export function Demonstration({
  character,
  viewport,
  delayMs,
  isSlow,
  isLeftHanded,
  onFinish,
  children,
}: DemonstrationProps): ReactElement {
  const steps = useMemo(() => getDemonstrationSteps(character), [character]);
  const pathCommands = useMemo(
    () =>
      steps.map(({ x, y, isDrawing }) => `${isDrawing ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`),
    [steps],
  );
  const stepIndex = useSharedValue(0);

  useEffect(() => {
    const duration = steps.length * (isSlow ? SLOW_STEP_DURATION_MS : STEP_DURATION_MS);
    const timing = { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    const animation = withTiming(steps.length - 1, timing, (isFinished) => {
      if (isFinished) scheduleOnRN(onFinish);
    });
    stepIndex.set(withDelay(delayMs, animation, ReduceMotion.Never));
    return () => cancelAnimation(stepIndex);
  }, [delayMs, isSlow, onFinish, stepIndex, steps]);

  const trailPathData = useDerivedValue(() =>
    pathCommands.slice(0, Math.round(stepIndex.get()) + 1).join(''),
  );
  const fingertipStyle = useAnimatedStyle(() => {
    const step = steps[Math.round(stepIndex.get())] ?? { x: 0, y: 0 };
    const { x, y } = toCanvasPoint(step, viewport);
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scaleX: isLeftHanded ? -1 : 1 },
        { rotate: '-28deg' },
      ],
    };
  });

  const handSize = HAND_SIZE * viewport.scale;
  return (
    <>
      <ViewportSvg viewport={viewport}>
        <AnimatedStrokePath
          testID="demonstration"
          pathData={trailPathData}
          stroke={accents.blue.fill}
          strokeWidth={INK_WIDTH * 0.8}
        />
      </ViewportSvg>
      {children}
      <Animated.View style={[styles.fingertip, fingertipStyle]}>
        <Entrance style={{ left: -FINGERTIP.x * handSize, top: -FINGERTIP.y * handSize }}>
          <Picture name="backhand-index-pointing-up" size={handSize} />
        </Entrance>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  fingertip: { position: 'absolute', left: 0, top: 0, transformOrigin: '0% 0%' },
});
