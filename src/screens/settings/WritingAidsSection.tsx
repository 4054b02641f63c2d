import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { Section } from '../../components/adult/Section';
import { settingsStrings } from '../../content/strings/settingsStrings';

import { GuidePreview } from './GuidePreview';
import { HandednessPreview } from './HandednessPreview';
import { SwitchRow } from './SwitchRow';
import { useSetting } from './useSetting';

export const WritingAidsSection = observer(function WritingAidsSection(): ReactElement {
  const [isFromMemory, setIsFromMemory] = useSetting('isWriteFromMemoryEnabled');
  const [isLeftHanded, setIsLeftHanded] = useSetting('isLeftHanded');
  return (
    <Section title={settingsStrings.writingAidsTitle}>
      <SwitchRow
        {...settingsStrings.writeFromMemory}
        isOn={isFromMemory}
        onChange={setIsFromMemory}
      >
        <GuidePreview hasGuide={!isFromMemory} />
      </SwitchRow>
      <SwitchRow {...settingsStrings.leftHanded} isOn={isLeftHanded} onChange={setIsLeftHanded}>
        <HandednessPreview isLeftHanded={isLeftHanded} />
      </SwitchRow>
    </Section>
  );
});
