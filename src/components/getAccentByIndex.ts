import { type Accent, accents } from './theme';

const { coral, blue, violet, green, pink, teal, amber } = accents;
const accentCycle = [coral, blue, violet, green, pink, teal, amber];

/** Cycles through the accents, so that adjacent letters, numbers and lists differ in color. */
export function getAccentByIndex(index: number): Accent {
  return accentCycle[index % accentCycle.length] ?? violet;
}
