import { observer } from 'mobx-react-lite';
import { type ReactElement, useDeferredValue } from 'react';

import { ChildScreen } from '../../components/ChildScreen';
import { getCollectionTheme } from '../../components/getCollectionTheme';
import type { LandmarkArea } from '../../components/scenery/Ground';
import { SceneryEmblem } from '../../components/scenery/SceneryEmblem';
import { useStores } from '../../stores/useStores';

import { LevelCard } from './card/LevelCard';
import type { LevelPlayProps } from './levelPlayProps';
import { ListenControls } from './ListenControls';
import { ModelMissingView } from './ModelMissingView';
import { SpeakControls } from './speak/SpeakControls';
import { StageFrame } from './StageFrame';
import { type PlayLayout, usePlayLayout } from './usePlayLayout';
import { WriteStage } from './write/WriteStage';

export const LevelPlayScreen = observer(function LevelPlayScreen({
  levelPlay,
}: LevelPlayProps): ReactElement {
  // The previous stage stays visible while React renders the next one in the background.
  const stage = useDeferredValue(levelPlay.stage);
  const isWaitingForModel = useDeferredValue(levelPlay.isWaitingForModel);
  const { isLeftHanded } = useStores().settings.values;
  const layout = usePlayLayout(stage);
  const { scenery } = getCollectionTheme(levelPlay.level.categoryId);
  const hasCanvas = stage === 'write' && !isWaitingForModel;
  const Controls = stage === 'listen' ? ListenControls : SpeakControls;
  return (
    <ChildScreen
      scenery={scenery}
      groundHeight={layout.groundHeight}
      landmarkArea={getLandmarkArea(layout, isLeftHanded)}
      hasSkyItems={!hasCanvas}
    >
      {stage !== 'write' && (
        <StageFrame
          stage={stage}
          trailingItem={<SceneryEmblem scenery={scenery} size={layout.buttonSize} />}
        >
          <LevelCard levelPlay={levelPlay} />
          <Controls levelPlay={levelPlay} />
        </StageFrame>
      )}
      {hasCanvas && <WriteStage levelPlay={levelPlay} />}
      {isWaitingForModel && <ModelMissingView />}
    </ChildScreen>
  );
});

/** The landmarks are below the card, which in landscape is opposite the writing hand. */
function getLandmarkArea(layout: PlayLayout, isLeftHanded: boolean): LandmarkArea {
  if (!layout.hasLandmarks) return 'none';
  if (!layout.isLandscape) return 'full';
  return isLeftHanded ? 'right' : 'left';
}
