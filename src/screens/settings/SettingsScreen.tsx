import { observer } from 'mobx-react-lite';
import { type ReactElement, useDeferredValue } from 'react';
import { Platform } from 'react-native';

import { AdultScreen } from '../../components/adult/AdultScreen';
import { AdultScrollView } from '../../components/adult/AdultScrollView';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { settingsStrings } from '../../content/strings/settingsStrings';
import { useStores } from '../../stores/useStores';

import { LetterCaseSection } from './LetterCaseSection';
import { MicrophoneSection } from './MicrophoneSection';
import { ResetSection } from './ResetSection';
import { SpeechRateSection } from './SpeechRateSection';
import { WritingAidsSection } from './WritingAidsSection';
import { WritingModeSection } from './WritingModeSection';

export const SettingsScreen = observer(function SettingsScreen(): ReactElement {
  const { navigation, voice } = useStores();
  const { missingVoice } = settingsStrings;
  // The first render has only the sections that fit a phone's screen.
  const isFirstRender = useDeferredValue(false, true);
  return (
    <AdultScreen title={settingsStrings.title} onBack={navigation.goBack}>
      <AdultScrollView>
        {!voice.hasOfflineVoice && (
          <NoticeBanner
            tone="warning"
            title={missingVoice.title}
            message={Platform.OS === 'ios' ? missingVoice.ios : missingVoice.android}
          />
        )}
        <WritingModeSection />
        <LetterCaseSection />
        <WritingAidsSection />
        {!isFirstRender && (
          <>
            <SpeechRateSection />
            <MicrophoneSection />
            <ResetSection />
          </>
        )}
      </AdultScrollView>
    </AdultScreen>
  );
});
