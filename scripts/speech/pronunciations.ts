import { dictionary } from 'cmu-pronouncing-dictionary';

import { normalizeTranscript } from '../../src/domain/speech/normalizeTranscript';

/** ARPAbet phonemes without stress marks, separated by spaces: "K AE T". */
export type Pronunciation = string;

function loadPronunciations(): Map<string, Pronunciation[]> {
  const result = new Map<string, Pronunciation[]>();
  for (const [entryName, entryValue] of Object.entries(dictionary)) {
    // A second pronunciation is named "word(1)", and a value can end in " # comment".
    const word = normalizeTranscript(entryName.replace(/\(\d+\)$/, ''));
    const pronunciation = entryValue.replace(/ #.*|\d/g, '');
    result.set(word, [...(result.get(word) ?? []), pronunciation]);
  }
  return result;
}

/** The CMU Pronouncing Dictionary, keyed by normalized word. */
export const pronunciationsByWord: ReadonlyMap<string, readonly Pronunciation[]> =
  loadPronunciations();

export function getPronunciations(word: string): readonly Pronunciation[] {
  const pronunciations = pronunciationsByWord.get(normalizeTranscript(word));
  if (pronunciations === undefined) {
    throw new Error(`The CMU Pronouncing Dictionary has no entry for the word "${word}".`);
  }
  return pronunciations;
}
