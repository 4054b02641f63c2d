import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Accent } from './theme';

const RADIUS_RATIO = 0.2;

interface ToyBlockProps {
  readonly accent: Accent;
  readonly width: number;
  readonly height: number;
  readonly children: ReactNode;
}

/** A colored face on a darker edge. It spaces `children` evenly. */
export function ToyBlock({ accent, width, height, children }: ToyBlockProps): ReactElement {
  const borderRadius = height * RADIUS_RATIO;
  return (
    <View style={{ width, height, borderRadius, backgroundColor: accent.border }}>
      <View style={[styles.face, { borderRadius, backgroundColor: accent.fill }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { height: '94%', alignItems: 'center', justifyContent: 'space-evenly' },
});
