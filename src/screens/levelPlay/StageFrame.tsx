import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Stage } from '../../stores/levelPlay/LevelPlayStore';
import { useStores } from '../../stores/useStores';

import { StageHeader } from './StageHeader';
import { usePlayLayout } from './usePlayLayout';

interface StageFrameProps {
  readonly stage: Stage;
  /** Below the header, or inside it in landscape. */
  readonly wordBar?: ReactNode;
  readonly trailingItem?: ReactNode;
  /** The content, then the control panel. */
  readonly children: ReactNode;
}

export const StageFrame = observer(function StageFrame({
  stage,
  wordBar,
  trailingItem,
  children,
}: StageFrameProps): ReactElement {
  const { isLeftHanded } = useStores().settings.values;
  const { isLandscape, gap, horizontalPadding } = usePlayLayout(stage);
  const rowStyle = isLeftHanded ? styles.reversedRow : styles.row;
  return (
    <>
      <StageHeader
        stage={stage}
        wordBar={isLandscape ? wordBar : undefined}
        trailingItem={trailingItem}
      />
      <View
        style={[
          styles.body,
          isLandscape ? rowStyle : styles.column,
          { marginTop: gap, marginHorizontal: horizontalPadding },
        ]}
      >
        {!isLandscape && wordBar && <View style={{ marginBottom: gap }}>{wordBar}</View>}
        {children}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: 'space-between' },
  column: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
});
