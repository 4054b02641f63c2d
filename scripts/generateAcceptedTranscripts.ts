// Writes the `acceptedTranscripts` of every built-in level. docs/speech.md describes the rules.

import { writeFileSync } from 'node:fs';

import { builtInLevels } from '../src/content/levels';
import type { Level } from '../src/domain/levels/level';
import { fillers } from '../src/domain/speech/fillers';
import { isSpeechMatch } from '../src/domain/speech/isSpeechMatch';
import { normalizeTranscript } from '../src/domain/speech/normalizeTranscript';

import { deriveTranscripts } from './speech/deriveTranscripts';
import { additionalTranscripts, excludedWords } from './speech/transcriptOverrides';

const OUTPUT_PATH = 'src/content/acceptedTranscripts.generated.json';

function listAdditionalTranscripts(level: Level): string[] {
  return [level.word, level.keyword]
    .filter((word) => word !== null)
    .flatMap((word) => additionalTranscripts[word] ?? [])
    .map(normalizeTranscript);
}

/** A recognizer joins a repeated letter or number: "BB", "22". But "11" is another level. */
function listJoinedRepetitions(level: Level, otherLevels: readonly Level[]): string[] {
  if (level.kind !== 'letter' && level.kind !== 'number') return [];
  const repetition = level.word.toLowerCase().repeat(2);
  return otherLevels.some(({ word }) => word === repetition) ? [] : [repetition];
}

function listAcceptedTranscripts(level: Level): string[] {
  const otherLevels = builtInLevels.filter(
    (otherLevel) => otherLevel.categoryId === level.categoryId && otherLevel !== level,
  );
  const derivedTranscripts = [
    ...deriveTranscripts(level, otherLevels),
    ...listJoinedRepetitions(level, otherLevels),
  ].filter((transcript) => !excludedWords.has(transcript) && !fillers.has(transcript));

  // The app bundles only the transcripts that the general rules do not already accept.
  const levelWithoutTranscripts = { ...level, acceptedTranscripts: [] };
  return [...new Set([...derivedTranscripts, ...listAdditionalTranscripts(level)])]
    .filter((transcript) => !isSpeechMatch([transcript], levelWithoutTranscripts))
    .sort();
}

// One line for each level keeps a diff short enough to review.
const lines = builtInLevels.map(
  (level) => `  "${level.id}": ${JSON.stringify(listAcceptedTranscripts(level))}`,
);
writeFileSync(OUTPUT_PATH, `{\n${lines.join(',\n')}\n}\n`);
console.log(`Wrote the transcripts of ${lines.length} levels to ${OUTPUT_PATH}.`);
