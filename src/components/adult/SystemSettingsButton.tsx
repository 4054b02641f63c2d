import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import type { ReactElement } from 'react';

import { microphoneStrings } from '../../content/strings/microphoneStrings';

import { AdultButton } from './AdultButton';
import { NoticeBanner } from './NoticeBanner';

interface SystemSettingsButtonProps {
  /** True if system settings did not open on the latest request. */
  readonly hasFailed: boolean;
  readonly onPress: () => void;
}

export function SystemSettingsButton({
  hasFailed,
  onPress,
}: SystemSettingsButtonProps): ReactElement {
  return (
    <>
      {hasFailed && <NoticeBanner tone="error" {...microphoneStrings.systemSettingsFailed} />}
      <AdultButton
        variant="secondary"
        icon={ArrowSquareOutIcon}
        label={microphoneStrings.openSystemSettings}
        onPress={onPress}
      />
    </>
  );
}
