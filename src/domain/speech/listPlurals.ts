const pluralRules: readonly { ending: RegExp; replacement: string }[] = [
  { ending: /$/, replacement: 's' },
  { ending: /([sxzo]|[cs]h)$/i, replacement: '$1es' },
  { ending: /([^aeiou])y$/i, replacement: '$1ies' },
  { ending: /(.)fe?$/i, replacement: '$1ves' },
];

/** Returns each spelling that the regular English plural of `noun` can have. */
export function listPlurals(noun: string): string[] {
  // The results would be other words: "as", "es" (the letter S), "is" and "us".
  if (/^[aeiu]$/i.test(noun)) return [];

  return pluralRules
    .filter(({ ending }) => ending.test(noun))
    .map(({ ending, replacement }) => noun.replace(ending, replacement));
}
