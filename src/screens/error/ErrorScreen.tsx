import { observer } from 'mobx-react-lite';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import type { ReactElement } from 'react';

import { ChildNotice } from '../../components/ChildNotice';
import { ChildScreen } from '../../components/ChildScreen';
import { childStrings } from '../../content/strings/childStrings';
import { useStores } from '../../stores/useStores';

/** Replaces a screen that threw while rendering. */
export const ErrorScreen = observer(function ErrorScreen(): ReactElement {
  const { idlePrompt, navigation, voice } = useStores();
  return (
    <ChildScreen scenery="day">
      <ChildNotice
        pictureName="crayon"
        message={childStrings.renderError}
        isSpeaking={voice.isSpeaking}
        button={{
          accessibilityLabel: childStrings.home,
          icon: HouseIcon,
          iconWeight: 'fill',
          isPointedAt: idlePrompt.isHandVisible,
          onPress: navigation.goHome,
        }}
      />
    </ChildScreen>
  );
});
