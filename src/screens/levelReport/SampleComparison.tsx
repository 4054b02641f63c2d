import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SamplePaper } from '../../components/adult/SamplePaper';
import { Section } from '../../components/adult/Section';
import { TitledText } from '../../components/adult/TitledText';
import { useIsLargeText } from '../../components/adult/useIsLargeText';
import { spacing } from '../../components/theme';
import { useSafeAreaSize } from '../../components/useSafeAreaSize';
import { reportStrings } from '../../content/strings/reportStrings';
import type { WritingSample } from '../../domain/progress/writingSample';

import { SampleReplay } from './SampleReplay';

/** A longer word is too small to read in half of a phone's width. */
const MAX_SIDE_BY_SIDE_WORD_LENGTH = 5;
const PAPER_HEIGHT = 124;
const LARGE_PAPER_HEIGHT = 210;

interface SampleComparisonProps {
  readonly word: string;
  readonly firstSample: WritingSample | undefined;
  readonly latestSample: WritingSample | undefined;
}

export function SampleComparison({
  word,
  firstSample,
  latestSample,
}: SampleComparisonProps): ReactElement {
  const { isTablet } = useSafeAreaSize();
  const isLargeText = useIsLargeText();
  const isSideBySide = isTablet || (!isLargeText && word.length <= MAX_SIDE_BY_SIDE_WORD_LENGTH);
  const paperHeight = isTablet || firstSample === undefined ? LARGE_PAPER_HEIGHT : PAPER_HEIGHT;

  const renderPanel = (
    name: 'first' | 'latest',
    sample: WritingSample | undefined,
  ): ReactElement => {
    const { title, replayLabel, placeholder } = reportStrings.samples[name];
    return (
      <View style={[styles.panel, isSideBySide && styles.halfWidth]}>
        {sample ? (
          <SampleReplay
            sample={sample}
            word={word}
            title={title}
            replayLabel={replayLabel}
            paperHeight={paperHeight}
          />
        ) : (
          <>
            <SamplePaper sample={undefined} word={word} height={paperHeight} />
            <TitledText {...placeholder} />
          </>
        )}
      </View>
    );
  };

  return (
    <Section title={reportStrings.writingTitle}>
      <View style={[styles.panels, isSideBySide && styles.row]}>
        {renderPanel('first', firstSample)}
        {firstSample && renderPanel('latest', latestSample)}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  panels: { gap: spacing.md },
  row: { flexDirection: 'row' },
  panel: { gap: spacing.sm },
  halfWidth: { flex: 1 },
});
