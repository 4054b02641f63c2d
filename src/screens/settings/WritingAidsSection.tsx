import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { Section } from '../../components/adult/Section';
import { settingsStrings } from '../../content/strings/settingsStrings';
import { useStores } from '../../stores/useStores';

import { GuidePreview } from './GuidePreview';
import { HandednessPreview } from './HandednessPreview';
import { SwitchRow } from './SwitchRow';

export const WritingAidsSection = observer(function WritingAidsSection(): ReactElement {
  const { settings } = useStores();
  const { isWriteFromMemoryEnabled, isLeftHanded } = settings.values;
  return (
    <Section title={settingsStrings.writingAidsTitle}>
      <SwitchRow
        {...settingsStrings.writeFromMemory}
        isOn={isWriteFromMemoryEnabled}
        onChange={(isOn) => settings.updateSettings({ isWriteFromMemoryEnabled: isOn })}
      >
        <GuidePreview hasGuide={!isWriteFromMemoryEnabled} />
      </SwitchRow>
      <SwitchRow
        {...settingsStrings.leftHanded}
        isOn={isLeftHanded}
        onChange={(isOn) => settings.updateSettings({ isLeftHanded: isOn })}
      >
        <HandednessPreview isLeftHanded={isLeftHanded} />
      </SwitchRow>
    </Section>
  );
});
