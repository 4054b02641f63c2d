import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { ModelDownloadView } from '../../components/modelDownload/ModelDownloadView';
import { spokenStrings } from '../../content/strings/spokenStrings';
import { useStores } from '../../stores/useStores';

import { StageHeader } from './StageHeader';

export const ModelMissingView = observer(function ModelMissingView(): ReactElement {
  const { handwritingModel, idlePrompt, voice } = useStores();
  return (
    <>
      <StageHeader stage="write" />
      <ModelDownloadView
        state={handwritingModel.downloadState}
        status={handwritingModel.status}
        offlineMessage={spokenStrings.askToConnect}
        isSpeaking={voice.isSpeaking}
        isRetryPointedAt={idlePrompt.isHandVisible}
        onRetry={handwritingModel.downloadModel}
      />
    </>
  );
});
