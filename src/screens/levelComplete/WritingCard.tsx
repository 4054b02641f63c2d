import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChildCard } from '../../components/ChildCard';
import { GlyphText } from '../../components/GlyphText';
import { InkDrawing } from '../../components/InkDrawing';
import { LevelPicture } from '../../components/LevelPicture';
import { spacing } from '../../components/theme';
import { getWritingLabel } from '../../content/strings/childStrings';
import { getInkBounds } from '../../domain/ink/geometry/getInkBounds';
import type { Stroke } from '../../domain/ink/stroke';
import type { Level } from '../../domain/levels/level';

/** Wider writing goes under the picture. The ink's width is in glyph units. */
const MAX_SHORT_INK_WIDTH = 320;
const MAX_SHORT_WORD_LENGTH = 4;

/** In dp at a `scale` of 1. */
const CARD_WIDTH = 328;
const CARD_HEIGHT = 190;
const rowLayout = {
  flexDirection: 'row',
  pictureSize: 108,
  textWidth: 144,
  textHeight: 130,
} as const;
const columnLayout = {
  flexDirection: 'column',
  pictureSize: 72,
  textWidth: 272,
  textHeight: 68,
} as const;

interface WritingCardProps {
  readonly level: Level;
  readonly ink: readonly Stroke[];
  readonly scale: number;
}

/** The level's picture with the child's ink, or with the printed word if writing was skipped. */
export const WritingCard = memo(function WritingCard({
  level,
  ink,
  scale,
}: WritingCardProps): ReactElement {
  const hasInk = ink.length > 0;
  const isShort = hasInk
    ? getInkBounds(ink).width <= MAX_SHORT_INK_WIDTH
    : level.word.length <= MAX_SHORT_WORD_LENGTH;
  const { flexDirection, pictureSize, textWidth, textHeight } = isShort ? rowLayout : columnLayout;
  return (
    <ChildCard
      accessible
      role="img"
      aria-label={hasInk ? getWritingLabel(level.word) : level.word}
      style={[
        styles.card,
        { flexDirection, width: CARD_WIDTH * scale, height: CARD_HEIGHT * scale },
      ]}
    >
      <LevelPicture level={level} size={pictureSize * scale} />
      {hasInk ? (
        <InkDrawing strokes={ink} width={textWidth * scale} height={textHeight * scale} />
      ) : (
        <GlyphText text={level.word} maxWidth={textWidth * scale} maxHeight={textHeight * scale} />
      )}
    </ChildCard>
  );
});

const styles = StyleSheet.create({
  card: { justifyContent: 'space-evenly', padding: spacing.sm, transform: [{ rotate: '-2deg' }] },
});
