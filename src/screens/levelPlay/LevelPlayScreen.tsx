import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { ChildScreen } from '../../components/ChildScreen';
import { getCollectionTheme } from '../../components/getCollectionTheme';

import { LevelCard } from './card/LevelCard';
import type { LevelPlayProps } from './levelPlayProps';
import { ListenControls } from './ListenControls';
import { ModelMissingView } from './ModelMissingView';
import { SpeakControls } from './speak/SpeakControls';
import { StageFrame } from './StageFrame';
import { usePlayLayout } from './usePlayLayout';
import { WriteStage } from './write/WriteStage';

export const LevelPlayScreen = observer(function LevelPlayScreen({
  levelPlay,
}: LevelPlayProps): ReactElement {
  const { level, stage, isWaitingForModel } = levelPlay;
  // The download view has no canvas, so it shares the lower horizon of the card.
  const { groundHeight } = usePlayLayout(isWaitingForModel ? 'listen' : stage);
  const Controls = stage === 'listen' ? ListenControls : SpeakControls;
  return (
    <ChildScreen scenery={getCollectionTheme(level.categoryId).scenery} groundHeight={groundHeight}>
      {stage !== 'write' && (
        <StageFrame stage={stage}>
          <LevelCard levelPlay={levelPlay} />
          <Controls levelPlay={levelPlay} />
        </StageFrame>
      )}
      {stage === 'write' && !isWaitingForModel && <WriteStage levelPlay={levelPlay} />}
      {isWaitingForModel && <ModelMissingView />}
    </ChildScreen>
  );
});
