import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { ChildText } from '../../components/ChildText';

/** In dp at a `scale` of 1. */
const WIDTH = 340;
const HEIGHT = 56;
const BAND_HEIGHT = 44;

interface RibbonProps {
  readonly text: string;
  readonly scale: number;
}

export function Ribbon({ text, scale }: RibbonProps): ReactElement {
  return (
    <View>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d="M3 14H52V53H3L15 34ZM337 14H288V53H337L325 34Z"
          fill="#F29A12"
          stroke="#F29A12"
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Path d="M32 43H55V56ZM308 43H285V56Z" fill="#C97706" />
        <Rect x={30} width={280} height={BAND_HEIGHT} rx={8} fill="#FFD233" />
      </Svg>
      <View style={[styles.band, { height: BAND_HEIGHT * scale }]}>
        <ChildText role="heading" fontSize={24 * scale}>
          {text}
        </ChildText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', width: '100%', alignItems: 'center', justifyContent: 'center' },
});
