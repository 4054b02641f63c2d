import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChildButton } from '../../components/ChildButton';
import { childStrings } from '../../content/strings/childStrings';
import type { Stage } from '../../stores/levelPlay/LevelPlayStore';
import { useStores } from '../../stores/useStores';

import { StageIndicator } from './StageIndicator';
import { usePlayLayout } from './usePlayLayout';

interface StageHeaderProps {
  readonly stage: Stage;
  readonly wordBar?: ReactNode;
  readonly trailingItem?: ReactNode;
}

export function StageHeader({ stage, wordBar, trailingItem }: StageHeaderProps): ReactElement {
  const { navigation } = useStores();
  const { buttonSize, horizontalPadding, indicatorWidth, topPadding } = usePlayLayout(stage);
  return (
    <View
      style={[
        styles.header,
        { height: buttonSize, marginTop: topPadding, marginHorizontal: horizontalPadding },
      ]}
    >
      <ChildButton
        accessibilityLabel={childStrings.back}
        icon={ArrowLeftIcon}
        size={buttonSize}
        onPress={navigation.goBack}
      />
      <StageIndicator stage={stage} width={indicatorWidth} />
      {wordBar}
      <View style={{ width: buttonSize }}>{trailingItem}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
