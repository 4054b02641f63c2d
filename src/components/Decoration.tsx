import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** A layer that fills its parent view, takes no touches and is hidden from screen readers. */
export function Decoration({ style, ...viewProps }: ViewProps): ReactElement {
  return <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
