import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';

import { AdultButton } from '../../components/adult/AdultButton';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { SystemSettingsButton } from '../../components/adult/SystemSettingsButton';
import { microphoneStrings } from '../../content/strings/microphoneStrings';
import { useStores } from '../../stores/useStores';

const strings = microphoneStrings.setup;

export const SetupActions = observer(function SetupActions(): ReactElement | null {
  const { externalLinks, microphone, navigation } = useStores();
  const [wasDownloadRequested, setWasDownloadRequested] = useState(false);

  const downloadSpeechPack = async (): Promise<void> => {
    await microphone.downloadSpeechPack();
    setWasDownloadRequested(!microphone.hasRequestFailed);
  };

  const notNowButton = (
    <AdultButton variant="text" label={strings.notNow} onPress={navigation.goBack} />
  );
  const continueButton = (
    <AdultButton label={strings.continueWithoutSpeaking} onPress={navigation.goBack} />
  );

  switch (microphone.status) {
    case 'notAsked':
      return (
        <>
          <AdultButton label={strings.requestPermission} onPress={microphone.requestPermission} />
          {notNowButton}
        </>
      );
    case 'speechPackMissing':
      return (
        <>
          {wasDownloadRequested && (
            <>
              <NoticeBanner tone="info" message={strings.downloadPending} />
              <AdultButton label={strings.checkAgain} onPress={microphone.refreshStatus} />
            </>
          )}
          <AdultButton
            variant={wasDownloadRequested ? 'secondary' : 'primary'}
            label={wasDownloadRequested ? strings.restartDownload : strings.downloadSpeechPack}
            onPress={downloadSpeechPack}
          />
          {notNowButton}
        </>
      );
    case 'off':
      return (
        <>
          {continueButton}
          <SystemSettingsButton
            hasFailed={externalLinks.failedLinkName === 'systemSettings'}
            onPress={externalLinks.requestSystemSettings}
          />
        </>
      );
    case 'unsupported':
      return continueButton;
    case 'on':
      return null;
  }
});
