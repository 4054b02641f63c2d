import { observer } from 'mobx-react-lite';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import type { ReactElement } from 'react';

import { ChildButton } from '../../../components/ChildButton';
import { accents } from '../../../components/theme';
import { levelPlayStrings } from '../../../content/strings/levelPlayStrings';
import type { SpeakStageStore } from '../../../stores/levelPlay/SpeakStageStore';
import { useStores } from '../../../stores/useStores';

import { InputLevelRing } from './InputLevelRing';
import { MicrophonePulse } from './MicrophonePulse';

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
    <MicrophonePulse isPlaying={isAwaitingPress} margin={margin}>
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
    </MicrophonePulse>
  );
});
