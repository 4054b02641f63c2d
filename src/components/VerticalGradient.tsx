import type { ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

interface VerticalGradientProps {
  /** Take it from `useId`: several screens are mounted at once, and each needs its own. */
  readonly id: string;
  readonly topColor: string;
  readonly bottomColor: string;
}

/** Defines a gradient for `fill="url(#id)"` in the enclosing Svg. */
export function VerticalGradient({
  id,
  topColor,
  bottomColor,
}: VerticalGradientProps): ReactElement {
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
        <Stop offset={0} stopColor={topColor} />
        <Stop offset={1} stopColor={bottomColor} />
      </LinearGradient>
    </Defs>
  );
}
