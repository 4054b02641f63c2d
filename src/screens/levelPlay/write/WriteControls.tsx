import { observer } from 'mobx-react-lite';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward';
import type { ReactElement } from 'react';

import { ChildButton } from '../../../components/ChildButton';
import type { MascotPose } from '../../../components/mascot/mascotPoses';
import { accents } from '../../../components/theme';
import { levelPlayStrings } from '../../../content/strings/levelPlayStrings';
import type { CanvasStore } from '../../../stores/levelPlay/CanvasStore';
import { useStores } from '../../../stores/useStores';
import { Bounce } from '../Bounce';
import { ControlPanel } from '../ControlPanel';
import type { LevelPlayProps } from '../levelPlayProps';
import { usePlayLayout } from '../usePlayLayout';

/** The width of the main button relative to its height, by the number of buttons beside it. */
const MAIN_BUTTON_ASPECT_RATIOS = [1.75, 1.42, 1];

export const WriteControls = observer(function WriteControls({
  levelPlay: { write },
}: LevelPlayProps): ReactElement {
  const { idlePrompt } = useStores();
  const layout = usePlayLayout('write');
  const { buttonSize, mainButtonSize, gap } = layout;
  const { canvas, canSkip } = write;
  const smallButtonCount = Number(canSkip) + Number(!canvas.isLastGlyph);
  const mainButtonProps = {
    size: mainButtonSize,
    width: mainButtonSize * (MAIN_BUTTON_ASPECT_RATIOS[smallButtonCount] ?? 1),
    isPointedAt: idlePrompt.isHandVisible && canvas.hasInk,
  };
  const doneButtonProps = canvas.isLastGlyph
    ? { ...mainButtonProps, accent: accents.green }
    : { size: buttonSize };
  return (
    <ControlPanel
      layout={layout}
      mascotPose={getMascotPose(canvas)}
      buttonsWidth={mainButtonProps.width + smallButtonCount * (buttonSize + gap)}
    >
      {canSkip && (
        <ChildButton
          accessibilityLabel={levelPlayStrings.skip}
          icon={SkipForwardIcon}
          iconWeight="fill"
          accent={accents.amber}
          size={buttonSize}
          onPress={write.skipWriting}
        />
      )}
      <Bounce isPlaying={write.isRecognizing}>
        <ChildButton
          {...doneButtonProps}
          accessibilityLabel={levelPlayStrings.done}
          icon={CheckIcon}
          onPress={write.submitWriting}
        />
      </Bounce>
      {!canvas.isLastGlyph && (
        <ChildButton
          {...mainButtonProps}
          accessibilityLabel={levelPlayStrings.nextGlyph}
          icon={CaretRightIcon}
          accent={accents.violet}
          onPress={canvas.showNextGlyph}
        />
      )}
    </ControlPanel>
  );
});

function getMascotPose({ currentGlyph, hint }: CanvasStore): MascotPose {
  if (currentGlyph.assessment === 'matched') return 'cheering';
  return hint === null ? 'writing' : 'encouraging';
}
