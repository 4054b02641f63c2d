import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { childStrings } from '../../content/strings/childStrings';
import { ChildText } from '../ChildText';
import { Entrance } from '../Entrance';
import { Mascot } from '../mascot/Mascot';
import { spacing } from '../theme';
import { useDeviceSizes } from '../useDeviceSizes';
import { useSafeAreaSize } from '../useSafeAreaSize';

import { DownloadRing } from './DownloadRing';

const phoneFontSizes = { title: 40, message: 21 };
const tabletFontSizes = { title: 60, message: 30 };

interface DownloadProgressProps {
  readonly title?: string;
  readonly progress: number | null;
  readonly isSpeaking: boolean;
}

export function DownloadProgress({
  title,
  progress,
  isSpeaking,
}: DownloadProgressProps): ReactElement {
  const { width, height } = useSafeAreaSize();
  const fontSizes = useDeviceSizes(phoneFontSizes, tabletFontSizes);
  const ringSize = Math.min(width * 0.68, height * 0.42);
  return (
    <Entrance style={[styles.content, { paddingBottom: height * 0.18 }]}>
      <DownloadRing progress={progress} size={ringSize}>
        <Mascot
          pose={isSpeaking ? 'speaking' : 'writing'}
          isSpeaking={isSpeaking}
          size={ringSize * 0.76}
        />
      </DownloadRing>
      {title !== undefined && (
        <ChildText role="heading" fontSize={fontSizes.title} style={styles.title}>
          {title}
        </ChildText>
      )}
      <ChildText fontSize={fontSizes.message}>{childStrings.download.inProgress}</ChildText>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  title: { marginBottom: -spacing.lg },
});
