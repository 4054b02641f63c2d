import type { ReactElement } from 'react';

import { glyphCharacters } from '../domain/ink/glyphTable';

import { ChildText } from './ChildText';
import { GlyphText } from './GlyphText';
import { type Accent, colors } from './theme';
import { ToyBlock } from './ToyBlock';

const LETTER_OR_DIGIT_PATTERN = /[\p{L}\d]/u;
const INITIAL_SIZE_RATIO = 0.6;

interface LetterTileProps {
  /** A word or a list name. A list name can start with a character that has no glyph. */
  readonly text: string;
  readonly accent: Accent;
  readonly size: number;
}

/** A toy block with the initial of `text`. */
export function LetterTile({ text, accent, size }: LetterTileProps): ReactElement {
  const initial = LETTER_OR_DIGIT_PATTERN.exec(text.toUpperCase())?.[0] ?? '#';
  const initialSize = size * INITIAL_SIZE_RATIO;
  return (
    <ToyBlock accent={accent} width={size} height={size}>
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
    </ToyBlock>
  );
}
