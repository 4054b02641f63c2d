import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import type { MascotPose } from '../../../components/mascot/mascotPoses';
import { useSafeAreaSize } from '../../../components/useSafeAreaSize';
import type { SpeakStageStore } from '../../../stores/levelPlay/SpeakStageStore';
import { ControlPanel } from '../ControlPanel';
import type { LevelPlayProps } from '../levelPlayProps';
import { ReplayButton } from '../ReplayButton';
import { usePlayLayout } from '../usePlayLayout';

import { MicrophoneButton } from './MicrophoneButton';

export const SpeakControls = observer(function SpeakControls({
  levelPlay,
}: LevelPlayProps): ReactElement {
  const layout = usePlayLayout('speak');
  const { buttonSize, microphoneSize, gap } = layout;
  // Replay keeps its position from Listen, except on a phone, where the microphone needs the center.
  const { isTablet } = useSafeAreaSize();
  const replayButton = <ReplayButton size={buttonSize} onPress={levelPlay.replayWord} />;
  return (
    <ControlPanel
      layout={layout}
      mascotPose={getMascotPose(levelPlay.speak)}
      buttonsWidth={microphoneSize + 3 * gap + buttonSize}
    >
      {isTablet && replayButton}
      <MicrophoneButton speak={levelPlay.speak} size={microphoneSize} margin={gap} />
      {!isTablet && replayButton}
    </ControlPanel>
  );
});

function getMascotPose(speak: SpeakStageStore): MascotPose | undefined {
  if (speak.outcome === 'matched') return 'cheering';
  if (speak.isListening) return 'listening';
  return speak.missCount > 0 ? 'encouraging' : undefined;
}
