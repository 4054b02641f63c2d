import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { PuzzlePieceIcon } from 'phosphor-react-native/src/icons/PuzzlePiece';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Entrance } from '../../../components/Entrance';
import { Picture } from '../../../components/Picture';
import { accents, radii, shadows, spacing } from '../../../components/theme';
import { levelPlayStrings } from '../../../content/strings/levelPlayStrings';
import type { WriteHint } from '../../../domain/writing/writeHelp';

interface HintBadgeProps {
  readonly hint: WriteHint;
  readonly size: number;
}

/** A picture of the hint in the corner of the canvas, for a child who cannot hear it. */
export function HintBadge({ hint, size }: HintBadgeProps): ReactElement {
  return (
    <View accessible role="alert" aria-label={levelPlayStrings.hints[hint]} style={styles.corner}>
      <Entrance style={[styles.badge, { width: size, height: size }]}>
        <HintSymbol hint={hint} size={size * 0.62} />
      </Entrance>
    </View>
  );
}

function HintSymbol({ hint, size }: HintBadgeProps): ReactElement {
  const color = accents.amber.border;
  switch (hint) {
    case 'missingGlyphs':
      return <PuzzlePieceIcon size={size} weight="fill" color={color} />;
    case 'incomplete':
      return <Picture name="crayon" size={size} />;
    case 'mirrored':
      return <ArrowsLeftRightIcon size={size} weight="bold" color={color} />;
    case 'scribble':
      return <Picture name="snail" size={size} />;
    case 'mismatched':
      return <EyeIcon size={size} weight="fill" color={color} />;
  }
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm, pointerEvents: 'none' },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: accents.amber.fill,
    backgroundColor: accents.amber.background,
    boxShadow: shadows.badge,
  },
});
