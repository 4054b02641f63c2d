import { classifyGlyph } from '../../src/domain/ink/classifyGlyph';
import { getInkBounds } from '../../src/domain/ink/geometry/getInkBounds';
import { getGuideStrokes } from '../../src/domain/ink/getGuideStrokes';
import { glyphCharacters } from '../../src/domain/ink/glyphTable';
import type { Stroke } from '../../src/domain/ink/stroke';
import type { InkCandidate } from '../../src/services/InkRecognizer';
import { FakeInkRecognizer } from '../fakes/FakeInkRecognizer';

// Horizontal distances without ink, in glyph units.
const MIN_GLYPH_GAP = 16;
const MIN_WORD_GAP = 48;

const MAX_CANDIDATE_COUNT = 3;
/** A reading whose total score is further than this below the best one is not offered. */
const MAX_SCORE_DEFICIT = 0.015;
/**
 * Per glyph unit between the top of the ink and of the guide; it separates c from C and g from 9.
 */
const TOP_OFFSET_PENALTY = 0.0006;

const ALPHABETS = [/[a-z]/i, /\d/].map((pattern) =>
  glyphCharacters.filter((character) => pattern.test(character)),
);

const guideTopsByCharacter = new Map(
  glyphCharacters.map((character) => [character, getInkBounds(getGuideStrokes(character)).minY]),
);

interface LineGlyph {
  readonly strokes: Stroke[];
  readonly followsSpace: boolean;
}

type Reading = Required<InkCandidate>;

/** Reads what was drawn with the app's own classifier, because ML Kit does not run in a browser. */
export class ClassifierInkRecognizer extends FakeInkRecognizer {
  override async recognizeStrokes(strokes: readonly Stroke[]): Promise<readonly InkCandidate[]> {
    // Rejects while the model is missing.
    await super.recognizeStrokes(strokes);
    const glyphs = splitLine(strokes);
    const readings = ALPHABETS.flatMap((alphabet) => readLine(glyphs, alphabet));
    return glyphs.length === 0 ? [] : selectBestReadings(readings);
  }
}

function splitLine(strokes: readonly Stroke[]): LineGlyph[] {
  const sortedStrokes = strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => ({ stroke, ...getInkBounds([stroke]) }))
    .sort((first, second) => first.minX - second.minX);
  const glyphs: LineGlyph[] = [];
  let maxX = -Infinity;
  for (const { stroke, minX, width } of sortedStrokes) {
    const gap = minX - maxX;
    if (gap >= MIN_GLYPH_GAP) {
      glyphs.push({ strokes: [], followsSpace: glyphs.length > 0 && gap >= MIN_WORD_GAP });
    }
    glyphs.at(-1)?.strokes.push(stroke);
    maxX = Math.max(maxX, minX + width);
  }
  return glyphs;
}

/** Beam search over the characters of `alphabet`. */
function readLine(glyphs: readonly LineGlyph[], alphabet: readonly string[]): Reading[] {
  let readings: Reading[] = [{ text: '', score: 0 }];
  for (const glyph of glyphs) {
    const suffixes = readGlyph(glyph, alphabet);
    readings = selectBestReadings(
      readings.flatMap((prefix) =>
        suffixes.map(({ text, score }) => ({
          text: prefix.text + text,
          score: prefix.score + score,
        })),
      ),
    );
  }
  return readings;
}

function readGlyph({ strokes, followsSpace }: LineGlyph, alphabet: readonly string[]): Reading[] {
  const inkTop = getInkBounds(strokes).minY;
  return classifyGlyph(strokes, alphabet).map(({ character, score }) => {
    const topOffset = Math.abs(inkTop - (guideTopsByCharacter.get(character) ?? inkTop));
    return {
      text: followsSpace ? ` ${character}` : character,
      score: score - TOP_OFFSET_PENALTY * topOffset,
    };
  });
}

function selectBestReadings(readings: readonly Reading[]): Reading[] {
  const bestScore = Math.max(...readings.map(({ score }) => score));
  return readings
    .filter(({ score }) => score >= bestScore - MAX_SCORE_DEFICIT)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT);
}
