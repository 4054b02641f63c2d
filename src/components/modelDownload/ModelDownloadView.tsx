import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ExclamationMarkIcon } from 'phosphor-react-native/src/icons/ExclamationMark';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';

import { childStrings } from '../../content/strings/childStrings';
import type { ModelStatus } from '../../domain/handwritingModel/modelStatus';
import { ChildNotice } from '../ChildNotice';

import { DownloadProgress } from './DownloadProgress';

interface ModelDownloadViewProps {
  readonly state: 'downloading' | 'offline' | 'failed';
  readonly status: ModelStatus;
  /** Shown under the ring while downloading. */
  readonly title?: string;
  readonly offlineMessage: string;
  readonly isSpeaking: boolean;
  readonly isRetryPointedAt: boolean;
  readonly onRetry: () => void;
}

/** Fills a `ChildScreen` with the state of the handwriting model's download. */
export function ModelDownloadView({
  state,
  status,
  title,
  offlineMessage,
  isSpeaking,
  isRetryPointedAt,
  onRetry,
}: ModelDownloadViewProps): ReactElement {
  if (state === 'downloading') {
    const progress = status.bytesTotal > 0 ? status.bytesDone / status.bytesTotal : null;
    return <DownloadProgress title={title} progress={progress} isSpeaking={isSpeaking} />;
  }
  return (
    <ChildNotice
      pictureName="cloud"
      badgeIcon={state === 'offline' ? WifiSlashIcon : ExclamationMarkIcon}
      message={state === 'offline' ? offlineMessage : childStrings.download.failed}
      isSpeaking={isSpeaking}
      button={{
        icon: ArrowClockwiseIcon,
        text: childStrings.download.retry,
        accessibilityLabel: childStrings.download.retry,
        isPointedAt: isRetryPointedAt,
        onPress: onRetry,
      }}
    />
  );
}
