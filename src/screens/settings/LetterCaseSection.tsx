import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { GlyphText } from '../../components/GlyphText';
import { colors } from '../../components/theme';
import { settingsStrings } from '../../content/strings/settingsStrings';
import type { LetterCase } from '../../domain/settings/settings';

import { RadioCard } from './RadioCard';
import { RadioGroup } from './RadioGroup';
import { useSetting } from './useSetting';

const letterCases: readonly LetterCase[] = ['automatic', 'upper', 'lower'];
const strings = settingsStrings.letterCase;

export const LetterCaseSection = observer(function LetterCaseSection(): ReactElement {
  const [selectedCase, setSelectedCase] = useSetting('letterCase');
  return (
    <RadioGroup title={strings.title} caption={strings[selectedCase].caption}>
      {letterCases.map((letterCase) => (
        <RadioCard
          key={letterCase}
          label={strings[letterCase].label}
          isChecked={selectedCase === letterCase}
          onPress={() => setSelectedCase(letterCase)}
        >
          <GlyphText
            text={strings[letterCase].sample}
            maxWidth={72}
            maxHeight={36}
            color={colors.ink}
          />
        </RadioCard>
      ))}
    </RadioGroup>
  );
});
