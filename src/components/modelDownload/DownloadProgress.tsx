import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { childStrings } from '../../content/strings/childStrings';
import { ChildText } from '../ChildText';
import { Entrance } from '../Entrance';
import { Mascot } from '../mascot/Mascot';
import { spacing } from '../theme';
import { useSafeAreaSize } from '../useSafeAreaSize';

import { DownloadRing } from './DownloadRing';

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
  const { width, height, isTablet } = useSafeAreaSize();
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
        <ChildText role="heading" fontSize={isTablet ? 60 : 40} style={styles.title}>
          {title}
        </ChildText>
      )}
      <ChildText fontSize={isTablet ? 30 : 21}>{childStrings.download.inProgress}</ChildText>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  title: { marginBottom: -spacing.lg },
});
