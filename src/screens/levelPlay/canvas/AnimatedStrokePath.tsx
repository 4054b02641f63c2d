import type { ReactElement } from 'react';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { roundStrokeProps } from '../../../components/StrokePath';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedStrokePathProps {
  readonly testID: string;
  readonly pathData: DerivedValue<string>;
  readonly stroke: string;
  readonly strokeWidth: number;
}

/** Follows `pathData` on the UI thread. Android redraws a whole `Svg` on each change, so give it its own. */
export function AnimatedStrokePath({
  pathData,
  ...pathProps
}: AnimatedStrokePathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));
  return <AnimatedPath {...roundStrokeProps} {...pathProps} animatedProps={animatedProps} />;
}
