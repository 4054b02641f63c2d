import type { Pronunciation } from './pronunciations';

/** The sound substitutions that are usual between the ages of 3 and 6. */
const phonologicalProcesses: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  // Gliding: "wed" for red, "weef" or "yeef" for leaf.
  [/\b[RL](?= [AEIOU])/g, 'W'],
  [/\bL(?= [AEIOU])/g, 'Y'],
  // Fronting: "free" for three, "tat" for cat, "doat" for goat, "fiss" for fish.
  [/\bTH\b/g, 'F'],
  [/\bK\b/g, 'T'],
  [/\bG\b/g, 'D'],
  [/\bSH\b/g, 'S'],
  // Stopping: "tree" for three, "tun" for sun, "seben" for seven, "dar" for jar.
  [/\bTH\b|^S(?= [AEIOU])/g, 'T'],
  [/\bV\b/g, 'B'],
  [/^(JH|Z)\b/g, 'D'],
  // Deaffrication: "share" for chair.
  [/\bCH\b/g, 'SH'],
  // Lisping: "thun" for sun.
  [/\bS\b/g, 'TH'],
  // Cluster reduction: "boo" for blue, "nail" for snail, "ness" for nest.
  [/^([BFGKPST]|TH) [LRW]\b/g, '$1'],
  [/^S (?=[KLMNPT]\b)/g, ''],
  [/\b([NS]) [KT]$/g, '$1'],
];

/** Returns the result of each phonological process that changes `pronunciation`. */
export function listChildPronunciations(pronunciation: Pronunciation): Pronunciation[] {
  return phonologicalProcesses
    .map(([pattern, replacement]) => pronunciation.replace(pattern, replacement))
    .filter((childPronunciation) => childPronunciation !== pronunciation);
}
