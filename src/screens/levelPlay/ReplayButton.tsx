import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import type { ReactElement } from 'react';

import { ChildButton } from '../../components/ChildButton';
import { accents } from '../../components/theme';
import { levelPlayStrings } from '../../content/strings/levelPlayStrings';

interface ReplayButtonProps {
  readonly size: number;
  readonly onPress: () => void;
}

export function ReplayButton({ size, onPress }: ReplayButtonProps): ReactElement {
  return (
    <ChildButton
      accessibilityLabel={levelPlayStrings.replay}
      icon={SpeakerHighIcon}
      iconWeight="fill"
      accent={accents.blue}
      size={size}
      onPress={onPress}
    />
  );
}
