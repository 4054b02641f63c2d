import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '../../components/mascot/Mascot';
import { controlSizes, spacing } from '../../components/theme';
import { useSafeAreaSize } from '../../components/useSafeAreaSize';
import { useStores } from '../../stores/useStores';

import { GrownUpsButton } from './GrownUpsButton';
import { PlayButton } from './PlayButton';

/** The side of the top right corner that the grown-ups button needs, with its margins. */
const CORNER_SIZE = controlSizes.adult + spacing.md;
const MASCOT_WIDTH_RATIO = 0.4;

const phoneSizes = {
  buttonHeight: controlSizes.childMain,
  maxButtonWidth: 196,
  bottom: spacing.lg,
};
const tabletSizes = { buttonHeight: 140, maxButtonWidth: 390, bottom: 40 };

export const HomeHeader = observer(function HomeHeader({
  height,
}: {
  readonly height: number;
}): ReactElement {
  const { idlePrompt, navigation, playFlow, voice } = useStores();
  const { width, isTablet } = useSafeAreaSize();

  const { buttonHeight, maxButtonWidth, bottom } = isTablet ? tabletSizes : phoneSizes;
  const isButtonBelowCorner = height - bottom - buttonHeight >= CORNER_SIZE;
  const rowWidth = isButtonBelowCorner ? width : width - CORNER_SIZE;
  const mascotSize = Math.min(rowWidth * MASCOT_WIDTH_RATIO, height - bottom);

  // Home stays mounted under every other screen.
  const isVisible = navigation.currentRoute?.name === 'Home';
  const isSpeaking = isVisible && voice.isSpeaking;

  return (
    <View style={styles.header}>
      <View style={[styles.row, { width: rowWidth, height, paddingBottom: bottom }]}>
        <Mascot pose={isSpeaking ? 'speaking' : 'idle'} isSpeaking={isSpeaking} size={mascotSize} />
        <PlayButton
          width={Math.min(maxButtonWidth, rowWidth - mascotSize - spacing.sm)}
          height={buttonHeight}
          isPointedAt={isVisible && idlePrompt.isHandVisible}
          onPress={playFlow.playSuggestedLevel}
        />
      </View>
      <GrownUpsButton onPress={() => navigation.openGatedScreen('ParentsCorner')} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The pointing hand overhangs the tiles.
  header: { zIndex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
});
