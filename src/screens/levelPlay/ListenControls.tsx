import { observer } from 'mobx-react-lite';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChildButton } from '../../components/ChildButton';
import { Entrance } from '../../components/Entrance';
import { accents } from '../../components/theme';
import { levelPlayStrings } from '../../content/strings/levelPlayStrings';
import { useStores } from '../../stores/useStores';

import { ControlPanel } from './ControlPanel';
import type { LevelPlayProps } from './levelPlayProps';
import { ReplayButton } from './ReplayButton';
import { usePlayLayout } from './usePlayLayout';

export const ListenControls = observer(function ListenControls({
  levelPlay,
}: LevelPlayProps): ReactElement {
  const { idlePrompt } = useStores();
  const layout = usePlayLayout('listen');
  const { buttonSize, mainButtonSize, gap } = layout;
  return (
    <ControlPanel layout={layout} buttonsWidth={buttonSize + gap + mainButtonSize}>
      <ReplayButton size={buttonSize} onPress={levelPlay.replayWord} />
      <View style={{ width: mainButtonSize, height: mainButtonSize }}>
        {levelPlay.listen.hasHeardWord && (
          <Entrance>
            <ChildButton
              accessibilityLabel={levelPlayStrings.forward}
              icon={ArrowRightIcon}
              accent={accents.green}
              size={mainButtonSize}
              isPointedAt={idlePrompt.isHandVisible}
              onPress={levelPlay.listen.finishStage}
            />
          </Entrance>
        )}
      </View>
    </ControlPanel>
  );
});
