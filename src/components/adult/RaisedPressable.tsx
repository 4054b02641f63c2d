import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { radii } from '../theme';

const EDGE_HEIGHT = 4;

interface RaisedPressableProps extends PressableProps {
  readonly faceColor: string;
  readonly edgeColor: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A control whose face sinks onto its darker bottom edge while it is pressed. */
export function RaisedPressable({
  faceColor,
  edgeColor,
  style,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  return (
    <Pressable role="button" style={[styles.control, style]} {...pressableProps}>
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: edgeColor }]} />
          <View style={[styles.face, { backgroundColor: faceColor }, pressed && styles.pressed]}>
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: 60, paddingBottom: EDGE_HEIGHT },
  edge: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.adultCard,
  },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.adultCard,
  },
  pressed: { transform: [{ translateY: EDGE_HEIGHT }] },
});
