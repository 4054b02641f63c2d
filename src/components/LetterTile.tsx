import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { glyphCharacters } from '../domain/ink/glyphTable';

import { ChildText } from './ChildText';
import { GlyphText } from './GlyphText';
import { type Accent, colors } from './theme';

const LETTER_OR_DIGIT_PATTERN = /[\p{L}\d]/u;

interface LetterTileProps {
  /** A word or a list name. A list name can start with a character that has no glyph. */
  readonly text: string;
  readonly accent: Accent;
  readonly size: number;
}

/** A toy block with the initial of `text`. */
export function LetterTile({ text, accent, size }: LetterTileProps): ReactElement {
  const initial = LETTER_OR_DIGIT_PATTERN.exec(text.toUpperCase())?.[0] ?? '#';
  const borderRadius = size * 0.24;
  const initialSize = size * 0.6;
  return (
    <View style={{ width: size, height: size, borderRadius, backgroundColor: accent.border }}>
      <View style={[styles.face, { borderRadius, backgroundColor: accent.fill }]}>
        {glyphCharacters.includes(initial) ? (
          <GlyphText
            text={initial}
            maxWidth={initialSize}
            maxHeight={initialSize}
            color={colors.onAccent}
            weight="bold"
          />
        ) : (
          <ChildText fontSize={initialSize} color={colors.onAccent}>
            {initial}
          </ChildText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { height: '93%', alignItems: 'center', justifyContent: 'center' },
});
