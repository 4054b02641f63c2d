import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { sceneries, type SceneryName } from './sceneries';

interface SceneryProps {
  readonly name: SceneryName;
  readonly width: number;
  readonly height: number;
  readonly horizonY: number;
}

/** The static background of a child screen. */
export const Scenery = memo(function Scenery({
  name,
  width,
  height,
  horizonY,
}: SceneryProps): ReactElement {
  const skyId = useId();
  const { skyColors } = sceneries[name];
  return (
    <View aria-hidden style={styles.scenery}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={skyId} x2={0} y2={1}>
            <Stop offset={0} stopColor={skyColors[0]} />
            <Stop offset={1} stopColor={skyColors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={horizonY + 60} fill={`url(#${skyId})`} />
        <G transform={`translate(0 ${horizonY}) scale(${width / 390} 1)`}>
          <Path d="M0 30C70 -14 140 -6 210 30C270 0 340 -14 390 10V1400H0Z" fill="#BDEBA6" />
          <Path d="M0 62C110 24 250 84 390 44V1400H0Z" fill="#94DC82" />
          <Path d="M0 142C130 172 260 104 390 132V1400H0Z" fill="#78CF74" />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  scenery: { position: 'absolute', pointerEvents: 'none' },
});
