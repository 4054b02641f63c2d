import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';

import { AdultScreen } from '../../components/adult/AdultScreen';
import { AdultScrollView } from '../../components/adult/AdultScrollView';
import { CheckList } from '../../components/adult/CheckList';
import { Headline } from '../../components/adult/Headline';
import { MascotScene } from '../../components/adult/MascotScene';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { microphoneStrings } from '../../content/strings/microphoneStrings';
import { useStores } from '../../stores/useStores';

import { SetupActions } from './SetupActions';

const strings = microphoneStrings.setup;

/** Shows the next obstacle to listening, and closes itself when none is left. */
export const MicrophoneSetupScreen = observer(function MicrophoneSetupScreen(): ReactElement {
  const { microphone, navigation } = useStores();
  const { status } = microphone;
  const shouldClose = status === 'on' && navigation.currentRoute?.name === 'MicrophoneSetup';

  useEffect(() => {
    if (shouldClose) navigation.closeScreen();
  }, [navigation, shouldClose]);

  return (
    <AdultScreen title={strings.title} backIcon="close" onBack={navigation.goBack}>
      <AdultScrollView isCentered>
        <MascotScene
          pose={status === 'off' || status === 'unsupported' ? 'writing' : 'listening'}
        />
        <Headline
          {...(status === 'notAsked' ? strings.explanation : microphoneStrings.statuses[status])}
        />
        {status === 'notAsked' && <CheckList items={strings.promises} />}
        {microphone.hasRequestFailed && <NoticeBanner tone="error" {...strings.requestFailed} />}
        <SetupActions />
      </AdultScrollView>
    </AdultScreen>
  );
});
