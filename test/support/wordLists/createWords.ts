const onsets = ['b', 'c', 'd', 'h', 'm', 'p', 'r', 's', 't', 'l', 'z', 'fl'];
const rimes = ['at', 'en', 'ip', 'op', 'ug'];

/** Returns up to 60 distinct valid words. */
export function createWords(wordCount: number): string[] {
  return onsets.flatMap((onset) => rimes.map((rime) => onset + rime)).slice(0, wordCount);
}
