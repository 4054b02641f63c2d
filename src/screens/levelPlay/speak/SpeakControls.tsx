import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import type { MascotPose } from '../../../components/mascot/mascotPoses';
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
  return (
    <ControlPanel
      layout={layout}
      mascotPose={getMascotPose(levelPlay.speak)}
      buttonsWidth={microphoneSize + 3 * gap + buttonSize}
    >
      <MicrophoneButton speak={levelPlay.speak} size={microphoneSize} margin={gap} />
      <ReplayButton size={buttonSize} onPress={levelPlay.replayWord} />
    </ControlPanel>
  );
});

function getMascotPose(speak: SpeakStageStore): MascotPose | undefined {
  if (speak.outcome === 'matched') return 'cheering';
  if (speak.isListening) return 'listening';
  return speak.missCount > 0 ? 'encouraging' : undefined;
}
