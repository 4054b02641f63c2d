import { observer } from 'mobx-react-lite';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultButton } from '../../components/adult/AdultButton';
import { IconDisc } from '../../components/adult/IconDisc';
import { MediaRow } from '../../components/adult/MediaRow';
import { Section } from '../../components/adult/Section';
import { SystemSettingsButton } from '../../components/adult/SystemSettingsButton';
import { Mascot } from '../../components/mascot/Mascot';
import { accents, colors } from '../../components/theme';
import { microphoneStrings } from '../../content/strings/microphoneStrings';
import { settingsStrings } from '../../content/strings/settingsStrings';
import { useStores } from '../../stores/useStores';

import { PREVIEW_SIZE, SwitchRow } from './SwitchRow';
import { useSetting } from './useSetting';

const statusIcons = {
  notAsked: { icon: MicrophoneIcon, accent: accents.violet },
  on: { icon: MicrophoneIcon, accent: accents.green },
  off: { icon: MicrophoneSlashIcon, accent: accents.amber },
  speechPackMissing: { icon: CloudArrowDownIcon, accent: accents.blue },
  unsupported: { icon: MicrophoneSlashIcon, accent: accents.coral },
} as const;

export const MicrophoneSection = observer(function MicrophoneSection(): ReactElement {
  const { externalLinks, microphone, navigation } = useStores();
  const [isSpeakingEnabled, setIsSpeakingEnabled] = useSetting('isSpeakingEnabled');
  const { status } = microphone;
  return (
    <Section title={settingsStrings.microphoneTitle}>
      <SwitchRow
        {...settingsStrings.speaking}
        isOn={isSpeakingEnabled}
        onChange={setIsSpeakingEnabled}
      >
        <Mascot pose={isSpeakingEnabled ? 'listening' : 'writing'} size={56} />
      </SwitchRow>
      <View style={styles.divider} />
      <MediaRow
        media={
          <View style={styles.statusIcon}>
            <IconDisc {...statusIcons[status]} />
          </View>
        }
        {...microphoneStrings.statuses[status]}
      />
      {status === 'notAsked' || status === 'speechPackMissing' ? (
        <AdultButton
          variant="secondary"
          label={status === 'notAsked' ? microphoneStrings.setUp : microphoneStrings.getSpeechPack}
          onPress={() => navigation.openAdultScreen({ name: 'MicrophoneSetup' })}
        />
      ) : (
        <SystemSettingsButton
          hasFailed={externalLinks.failedLinkName === 'systemSettings'}
          onPress={externalLinks.requestSystemSettings}
        />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  statusIcon: { width: PREVIEW_SIZE, alignItems: 'center' },
  divider: { height: 1, backgroundColor: colors.border },
});
