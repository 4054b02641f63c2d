import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { ChildScreen } from '../../components/ChildScreen';
import { ModelDownloadView } from '../../components/modelDownload/ModelDownloadView';
import { childStrings } from '../../content/strings/childStrings';
import { useStores } from '../../stores/useStores';

export const SetupScreen = observer(function SetupScreen(): ReactElement {
  const { handwritingModel, idlePrompt, voice } = useStores();
  return (
    <ChildScreen scenery="day">
      <ModelDownloadView
        state={handwritingModel.downloadState}
        status={handwritingModel.status}
        title={childStrings.setup.greeting}
        offlineMessage={childStrings.setup.offline}
        isSpeaking={voice.isSpeaking}
        isRetryPointedAt={idlePrompt.isHandVisible}
        onRetry={handwritingModel.downloadModel}
      />
    </ChildScreen>
  );
});
