import type { GlyphInk } from './glyphInk';

const DOTTED_GUIDE_MISS_COUNT = 2;
const SKIP_MISS_COUNT = 4;
const SKIP_RECOGNIZER_ERROR_COUNT = 2;

export type GuideStyle = 'hidden' | 'faint' | 'dark' | 'dotted';

export type WriteHint = 'missingGlyphs' | 'incomplete' | 'mirrored' | 'scribble' | 'mismatched';

export function getGuideStyle(missCount: number, isFromMemory: boolean): GuideStyle {
  if (missCount >= DOTTED_GUIDE_MISS_COUNT) return 'dotted';
  if (missCount > 0) return 'dark';
  return isFromMemory ? 'hidden' : 'faint';
}

export function isSkipOffered(missCount: number, recognizerErrorCount: number): boolean {
  return missCount >= SKIP_MISS_COUNT || recognizerErrorCount >= SKIP_RECOGNIZER_ERROR_COUNT;
}

export function getWriteHint({ assessment }: GlyphInk): WriteHint | null {
  if (assessment === 'matched') return null;
  return assessment === 'empty' ? 'missingGlyphs' : assessment;
}

export function needsDemonstration(hint: WriteHint | null, missCount: number): boolean {
  return hint === 'mismatched' || hint === 'scribble' || missCount >= DOTTED_GUIDE_MISS_COUNT;
}
