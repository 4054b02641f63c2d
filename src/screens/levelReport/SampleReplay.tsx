import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/adult/IconButton';
import { TitledText } from '../../components/adult/TitledText';
import { WritingPaper } from '../../components/adult/WritingPaper';
import { accents, colors, spacing } from '../../components/theme';
import { reportStrings } from '../../content/strings/reportStrings';
import { expandInk } from '../../domain/ink/expandInk';
import type { WritingSample } from '../../domain/progress/writingSample';

import { useInkReplay } from './useInkReplay';

interface SampleReplayProps {
  readonly sample: WritingSample;
  readonly word: string;
  readonly title: string;
  readonly replayLabel: string;
  readonly paperHeight: number;
}

/** A dated writing sample, with a button that redraws it stroke by stroke. */
export function SampleReplay({
  sample,
  word,
  title,
  replayLabel,
  paperHeight,
}: SampleReplayProps): ReactElement {
  // A replay renders on every frame.
  const strokes = useMemo(() => expandInk(sample.ink), [sample]);
  const date = useMemo(() => reportStrings.formatDate(sample.writtenAt), [sample]);
  const { visibleStrokes, startReplay } = useInkReplay(strokes);
  return (
    <>
      <WritingPaper
        word={word}
        strokes={visibleStrokes}
        faintStrokes={strokes}
        height={paperHeight}
      />
      <View style={styles.caption}>
        <View style={styles.texts}>
          <TitledText title={title} message={date} />
        </View>
        <IconButton
          accessibilityLabel={replayLabel}
          icon={ArrowCounterClockwiseIcon}
          color={colors.adultPrimary}
          backgroundColor={accents.violet.background}
          onPress={startReplay}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flexShrink: 1 },
});
