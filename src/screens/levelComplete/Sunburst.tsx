import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { Decoration } from '../../components/Decoration';
import { Entrance } from '../../components/Entrance';
import { LoopAnimation } from '../../components/LoopAnimation';
import { fullRotation } from '../../components/motion';

const RAY_COUNT = 12;
const RAY_COLOR = '#FFF0A8';
const ROTATION_DURATION_MS = 30_000;

/** Golden rays that turn slowly about the center of the parent view. */
export function Sunburst({ size }: { readonly size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Decoration style={styles.centered}>
      <Entrance>
        <LoopAnimation keyframes={fullRotation} durationMs={ROTATION_DURATION_MS} easing="linear">
          <Svg width={size} height={size} viewBox="-50 -50 100 100">
            <Defs>
              <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={50}>
                <Stop offset={0.3} stopColor={RAY_COLOR} stopOpacity={0.95} />
                <Stop offset={1} stopColor={RAY_COLOR} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            {Array.from({ length: RAY_COUNT }, (_, index) => (
              <Path
                key={index}
                d="M0 0L-7 -50H7Z"
                transform={`rotate(${(index * 360) / RAY_COUNT})`}
                fill={`url(#${gradientId})`}
              />
            ))}
          </Svg>
        </LoopAnimation>
      </Entrance>
    </Decoration>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
