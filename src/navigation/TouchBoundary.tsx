import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStores } from '../stores/useStores';

/** Applies the input guard to every screen, and reports each touch to the idle prompt. */
export const TouchBoundary = observer(function TouchBoundary({
  children,
}: PropsWithChildren): ReactElement {
  const { idlePrompt, inputGuard } = useStores();
  return (
    <View
      style={styles.container}
      pointerEvents={inputGuard.isBlocking ? 'box-only' : 'auto'}
      onTouchStart={idlePrompt.resetPrompts}
    >
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
});
