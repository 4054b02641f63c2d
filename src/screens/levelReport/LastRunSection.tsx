import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';

import { IconDisc } from '../../components/adult/IconDisc';
import { MediaRow } from '../../components/adult/MediaRow';
import { Section } from '../../components/adult/Section';
import { accents } from '../../components/theme';
import { describeSpeaking, describeWriting } from '../../content/strings/levelRunStrings';
import { reportStrings } from '../../content/strings/reportStrings';
import type { LevelRun } from '../../domain/progress/progress';

export function LastRunSection({ run }: { readonly run: LevelRun }): ReactElement {
  return (
    <Section title={reportStrings.lastRunTitle}>
      <MediaRow
        media={<IconDisc icon={MicrophoneIcon} accent={accents.coral} />}
        title={reportStrings.speaking}
        message={describeSpeaking(run)}
      />
      <MediaRow
        media={<IconDisc icon={PencilSimpleIcon} accent={accents.violet} />}
        title={reportStrings.writing}
        message={describeWriting(run)}
      />
    </Section>
  );
}
