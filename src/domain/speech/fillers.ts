const hesitations = ['ah', 'er', 'hm', 'hmm', 'mm', 'oh', 'uh', 'um', 'umm'];
const interjections = ['ok', 'okay', 'please', 'yeah', 'yes'];
const determiners = ['a', 'an', 'my', 'the'];
const adjectives = ['big', 'little', 'lowercase', 'uppercase'];
const introductions = ['is', 'it', 'its', 'that', 'thats', 'this'];
const reportingClauses = ['i said', 'i say', 'i see', 'i think', 'it says', 'say'];
const descriptors = ['capital', 'color', 'letter', 'number', 'word'];

/** The fillers that can also follow an answer. Any other one starts a new phrase: "be a". */
export const trailingFillers: ReadonlySet<string> = new Set([
  ...hesitations,
  ...interjections,
  ...descriptors,
]);

/** Normalized phrases that can precede any answer without changing it. */
export const fillers: ReadonlySet<string> = new Set([
  ...trailingFillers,
  ...determiners,
  ...adjectives,
  ...introductions,
  ...reportingClauses,
]);

/** Normalized phrases that join a letter to its keyword: "B is for ball", "X as in fox". */
export const keywordConnectors: ReadonlySet<string> = new Set([
  '4',
  'as in',
  'for',
  'is in',
  'like',
]);
