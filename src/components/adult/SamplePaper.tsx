import type { ReactElement } from 'react';

import { expandInk } from '../../domain/ink/expandInk';
import { getGuideStrokes } from '../../domain/ink/getGuideStrokes';
import { layOutInkLine } from '../../domain/ink/layOutInkLine';
import type { WritingSample } from '../../domain/progress/writingSample';

import { WritingPaper } from './WritingPaper';

interface SamplePaperProps {
  readonly sample: WritingSample | undefined;
  readonly word: string;
  readonly height: number;
}

/** Shows `sample` on ruled paper, or the gray guide of `word` if there is no sample. */
export function SamplePaper({ sample, word, height }: SamplePaperProps): ReactElement {
  if (sample !== undefined) {
    return <WritingPaper word={word} strokes={expandInk(sample.ink)} height={height} />;
  }

  const guideGlyphs = [...word].map((character) => ({
    character,
    strokes: character === ' ' ? [] : getGuideStrokes(character),
  }));
  return (
    <WritingPaper
      word={word}
      strokes={[]}
      faintStrokes={layOutInkLine(guideGlyphs)}
      height={height}
    />
  );
}
