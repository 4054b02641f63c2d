import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChildButton } from '../../components/ChildButton';
import { ChildScreen } from '../../components/ChildScreen';
import { Entrance } from '../../components/Entrance';
import { accents, controlSizes, spacing } from '../../components/theme';
import { useDeviceSizes } from '../../components/useDeviceSizes';
import { useSafeAreaSize } from '../../components/useSafeAreaSize';
import { childStrings } from '../../content/strings/childStrings';
import type { LevelCompleteStore } from '../../stores/levelPlay/LevelCompleteStore';
import { useStores } from '../../stores/useStores';

import { CheeringMascot } from './CheeringMascot';
import { CollectionCelebration } from './CollectionCelebration';
import { Confetti } from './Confetti';
import { StarArc } from './StarArc';
import { WritingCard } from './WritingCard';

/** In dp at a scale of 1. In landscape the mascot stands beside the card. */
const portraitStage = { width: 380, height: 750, groundHeight: 225 };
const landscapeStage = { width: 740, height: 540, groundHeight: 205 };
const MASCOT_SIZE = 216;

const phoneSizes = { home: controlSizes.child, next: controlSizes.childMain, nextWidth: 178 };
const tabletSizes = { home: 92, next: 124, nextWidth: 230 };

interface LevelCompleteScreenProps {
  readonly levelComplete: LevelCompleteStore;
}

export const LevelCompleteScreen = observer(function LevelCompleteScreen({
  levelComplete,
}: LevelCompleteScreenProps): ReactElement {
  const { idlePrompt, navigation, playFlow } = useStores();
  const { collection, isConfettiVisible, landedStarCount, level, result } = levelComplete;
  const { width, height } = useSafeAreaSize();
  const buttonSizes = useDeviceSizes(phoneSizes, tabletSizes);

  const isLandscape = width > height;
  const stage = isLandscape ? landscapeStage : portraitStage;
  const scale = Math.min(width / stage.width, height / stage.height);

  return (
    <ChildScreen scenery="dusk" groundHeight={stage.groundHeight * scale}>
      <StatusBar style="light" />
      {isConfettiVisible && <Confetti scale={scale} />}
      <View style={styles.content}>
        <StarArc starCount={result.starCount} landedStarCount={landedStarCount} scale={scale} />
        <View style={isLandscape ? styles.sideBySide : styles.stacked}>
          <Entrance style={styles.inFront}>
            <WritingCard level={level} ink={result.ink} scale={scale} />
          </Entrance>
          {result.didCompleteCollection ? (
            <CollectionCelebration
              collection={collection}
              areAwardsVisible={isConfettiVisible}
              scale={scale}
            />
          ) : (
            <CheeringMascot size={MASCOT_SIZE * scale} />
          )}
        </View>
        <View style={styles.buttons}>
          <ChildButton
            accessibilityLabel={childStrings.home}
            icon={HouseIcon}
            iconWeight="fill"
            size={buttonSizes.home}
            onPress={navigation.goHome}
          />
          <ChildButton
            accessibilityLabel={childStrings.nextLevel}
            icon={ArrowRightIcon}
            accent={accents.green}
            size={buttonSizes.next}
            width={buttonSizes.nextWidth}
            isPointedAt={idlePrompt.isHandVisible}
            onPress={playFlow.playNextLevel}
          />
        </View>
      </View>
    </ChildScreen>
  );
});

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingBottom: spacing.md,
  },
  stacked: { alignItems: 'center', gap: spacing.xl },
  sideBySide: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.xl },
  inFront: { zIndex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
});
