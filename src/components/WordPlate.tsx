import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphText } from './GlyphText';
import { colors } from './theme';

/** Fractions of the plate's height. */
const PADDING_RATIO = 0.14;
const CAPITAL_HEIGHT_RATIO = 0.42;

interface WordPlateProps {
  readonly text: string;
  readonly width: number;
  readonly height: number;
  readonly borderRadius: number;
}

/** A custom word on a white plate, for a colored tile. */
export function WordPlate({ text, width, height, borderRadius }: WordPlateProps): ReactElement {
  const padding = height * PADDING_RATIO;
  return (
    <View style={[styles.plate, { width, height, borderRadius }]}>
      <GlyphText
        text={text}
        maxWidth={width - 2 * padding}
        maxHeight={height - 2 * padding}
        maxCapitalHeight={height * CAPITAL_HEIGHT_RATIO}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
});
