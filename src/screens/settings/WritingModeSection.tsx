import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { GlyphText } from '../../components/GlyphText';
import { colors } from '../../components/theme';
import { settingsStrings } from '../../content/strings/settingsStrings';
import type { WritingMode } from '../../domain/settings/settings';

import { RadioCard } from './RadioCard';
import { RadioGroup } from './RadioGroup';
import { useSetting } from './useSetting';

const writingModes: readonly WritingMode[] = ['firstLetter', 'wholeWord'];
const strings = settingsStrings.writingMode;

export const WritingModeSection = observer(function WritingModeSection(): ReactElement {
  const [selectedMode, setSelectedMode] = useSetting('writingMode');
  return (
    <RadioGroup title={strings.title} caption={strings.caption}>
      {writingModes.map((writingMode) => (
        <RadioCard
          key={writingMode}
          label={strings[writingMode]}
          isChecked={selectedMode === writingMode}
          onPress={() => setSelectedMode(writingMode)}
        >
          <GlyphText
            text={settingsStrings.sampleWord}
            maxWidth={104}
            maxHeight={64}
            color={writingMode === 'wholeWord' ? colors.ink : colors.surfaceEdge}
            characterColors={[colors.ink]}
          />
        </RadioCard>
      ))}
    </RadioGroup>
  );
});
