import { observer } from 'mobx-react-lite';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import type { ReactElement } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';

import { ChildButton } from '../../../components/ChildButton';
import { LoopAnimation } from '../../../components/LoopAnimation';
import { accents } from '../../../components/theme';
import { levelPlayStrings } from '../../../content/strings/levelPlayStrings';
import type { SpeakStageStore } from '../../../stores/levelPlay/SpeakStageStore';
import { useStores } from '../../../stores/useStores';

import { InputLevelRing } from './InputLevelRing';

const PULSE_DURATION_MS = 1300;

const pulse: CSSAnimationKeyframes = {
  '0%': { transform: [{ scale: 1 }] },
  '50%': { transform: [{ scale: 1.08 }] },
  '100%': { transform: [{ scale: 1 }] },
};

interface MicrophoneButtonProps {
  readonly speak: SpeakStageStore;
  readonly size: number;
  /** Room for the rings, in dp. */
  readonly margin: number;
}

/** Pulses until it is pressed, then shows the input level while the microphone is open. */
export const MicrophoneButton = observer(function MicrophoneButton({
  speak,
  size,
  margin,
}: MicrophoneButtonProps): ReactElement {
  const { idlePrompt } = useStores();
  const { isListening, outcome } = speak;
  const isAwaitingPress = !isListening && outcome === null;
  const isMatched = outcome === 'matched';
  return (
    <LoopAnimation
      keyframes={pulse}
      durationMs={PULSE_DURATION_MS}
      isPlaying={isAwaitingPress}
      style={{ margin }}
    >
      {isListening && (
        <>
          <InputLevelRing speak={speak} minScale={1.46} maxScale={1.9} opacity={0.4} />
          <InputLevelRing speak={speak} minScale={1.26} maxScale={1.5} opacity={0.55} />
        </>
      )}
      <InputLevelRing speak={speak} minScale={1.12} maxScale={1.2} opacity={0.9} />
      <ChildButton
        accessibilityLabel={isListening ? levelPlayStrings.listening : levelPlayStrings.microphone}
        icon={isMatched ? CheckIcon : MicrophoneIcon}
        iconWeight={isMatched ? 'bold' : 'fill'}
        accent={isMatched ? accents.green : accents.coral}
        size={size}
        isPointedAt={isAwaitingPress && idlePrompt.isHandVisible}
        onPress={speak.pressMicrophone}
      />
    </LoopAnimation>
  );
});
