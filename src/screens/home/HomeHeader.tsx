import { Observer, observer } from 'mobx-react-lite';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '../../components/mascot/Mascot';
import { ScreenVisibilityContext } from '../../components/ScreenVisibilityContext';
import { controlSizes, spacing } from '../../components/theme';
import { useDeviceSizes } from '../../components/useDeviceSizes';
import { useSafeAreaSize } from '../../components/useSafeAreaSize';
import { useStores } from '../../stores/useStores';

import { GrownUpsButton } from './GrownUpsButton';
import { PlayButton } from './PlayButton';

/** The side of the top right corner that the grown-ups button needs, with its margins. */
const CORNER_SIZE = controlSizes.adult + spacing.lg;
const MASCOT_WIDTH_RATIO = 0.42;
/** In a short header, the share of the spare height that goes below the play button. */
const BOTTOM_MARGIN_RATIO = 0.7;

const phoneSizes = {
  buttonHeight: controlSizes.childMain,
  maxButtonWidth: 196,
  maxBottomMargin: spacing.xl,
};
const tabletSizes = { buttonHeight: 140, maxButtonWidth: 390, maxBottomMargin: 44 };

export const HomeHeader = observer(function HomeHeader({
  height,
}: {
  readonly height: number;
}): ReactElement {
  const { idlePrompt, navigation, playFlow, voice } = useStores();
  const isVisible = useContext(ScreenVisibilityContext);
  const { width } = useSafeAreaSize();
  const { buttonHeight, maxButtonWidth, maxBottomMargin } = useDeviceSizes(phoneSizes, tabletSizes);

  const bottomMargin = Math.min(maxBottomMargin, (height - buttonHeight) * BOTTOM_MARGIN_RATIO);
  const isButtonBelowCorner = height - bottomMargin - buttonHeight >= CORNER_SIZE;
  const rowWidth = isButtonBelowCorner ? width : width - CORNER_SIZE;
  const mascotSize = Math.min(rowWidth * MASCOT_WIDTH_RATIO, height - bottomMargin);

  return (
    <View style={styles.header}>
      <View style={[styles.row, { width: rowWidth, height, paddingBottom: bottomMargin }]}>
        <Observer>
          {() => <Mascot isSpeaking={isVisible && voice.isSpeaking} size={mascotSize} />}
        </Observer>
        <PlayButton
          width={Math.min(maxButtonWidth, rowWidth - mascotSize - spacing.lg)}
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
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.lg,
  },
});
