import { observer } from 'mobx-react-lite';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';

import { AdultButton } from '../../components/adult/AdultButton';
import { AdultScreen } from '../../components/adult/AdultScreen';
import { AdultScrollView } from '../../components/adult/AdultScrollView';
import { IconDisc } from '../../components/adult/IconDisc';
import { MascotBanner } from '../../components/adult/MascotBanner';
import { MediaRow } from '../../components/adult/MediaRow';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { Section } from '../../components/adult/Section';
import { TitledText } from '../../components/adult/TitledText';
import { accents } from '../../components/theme';
import { aboutStrings } from '../../content/strings/aboutStrings';
import { useStores } from '../../stores/useStores';

const privacyTopics = [
  { name: 'voice', icon: MicrophoneIcon, accent: accents.coral },
  { name: 'writing', icon: PencilSimpleIcon, accent: accents.violet },
  { name: 'storage', icon: ShieldCheckIcon, accent: accents.green },
  { name: 'internet', icon: CloudArrowDownIcon, accent: accents.blue },
] as const;

export const AboutScreen = observer(function AboutScreen(): ReactElement {
  const { externalLinks, navigation } = useStores();
  const hasLinkFailed = externalLinks.failedLinkName === 'privacyPolicy';
  return (
    <AdultScreen
      title={aboutStrings.title}
      onBack={navigation.goBack}
      footer={
        hasLinkFailed ? <NoticeBanner tone="error" {...aboutStrings.policyFailed} /> : undefined
      }
    >
      <AdultScrollView>
        <MascotBanner title={aboutStrings.headline} message={aboutStrings.summary} />
        <Section title={aboutStrings.privacyTitle}>
          {privacyTopics.map(({ name, icon, accent }) => (
            <MediaRow
              key={name}
              media={<IconDisc icon={icon} accent={accent} />}
              {...aboutStrings.privacyTopics[name]}
            />
          ))}
          <AdultButton
            variant="secondary"
            icon={ArrowSquareOutIcon}
            label={aboutStrings.openPolicy}
            onPress={externalLinks.requestPrivacyPolicy}
          />
        </Section>
        <Section title={aboutStrings.creditsTitle}>
          {aboutStrings.credits.map((credit) => (
            <TitledText key={credit.title} {...credit} />
          ))}
        </Section>
      </AdultScrollView>
    </AdultScreen>
  );
});
