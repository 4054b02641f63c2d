import { observer } from 'mobx-react-lite';
import { EraserIcon } from 'phosphor-react-native/src/icons/Eraser';
import type { ReactElement } from 'react';

import { ChildButton } from '../../../components/ChildButton';
import { levelPlayStrings } from '../../../content/strings/levelPlayStrings';
import { WritingCanvas } from '../canvas/WritingCanvas';
import type { LevelPlayProps } from '../levelPlayProps';
import { StageFrame } from '../StageFrame';
import { usePlayLayout } from '../usePlayLayout';

import { WordBar } from './WordBar';
import { WriteControls } from './WriteControls';

export const WriteStage = observer(function WriteStage({
  levelPlay,
}: LevelPlayProps): ReactElement {
  const { write } = levelPlay;
  const { buttonSize, contentSize } = usePlayLayout('write');
  return (
    <StageFrame
      stage="write"
      wordBar={<WordBar levelPlay={levelPlay} />}
      trailingItem={
        <ChildButton
          accessibilityLabel={levelPlayStrings.clear}
          icon={EraserIcon}
          iconWeight="fill"
          size={buttonSize}
          onPress={write.canvas.clearGlyph}
        />
      }
    >
      <WritingCanvas write={write} {...contentSize} />
      <WriteControls levelPlay={levelPlay} />
    </StageFrame>
  );
});
