import type { Accent } from '../../../components/theme';
import type { Level } from '../../../domain/levels/level';
import type { LetterCase } from '../../../domain/settings/settings';
import type { Size } from '../../../domain/touch/glyphViewport';

/** `width` and `height` are those of the card. */
export interface CardContentProps extends Size {
  readonly level: Level;
  readonly accent: Accent;
  readonly letterCase: LetterCase;
  readonly isBouncing: boolean;
  /** A wide card lays its content out in a row. */
  readonly isWide: boolean;
}
