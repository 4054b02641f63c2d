import type { Level } from './level';

/** Lower-cases all but the first letter of each word, because a voice can spell out "MIA". */
export function toSpeakableCase(text: string): string {
  return text.replace(/\S+/g, (word) => word.charAt(0) + word.slice(1).toLowerCase());
}

export function getSpokenWord({ word, spokenAs }: Pick<Level, 'word' | 'spokenAs'>): string {
  return spokenAs ?? toSpeakableCase(word);
}
