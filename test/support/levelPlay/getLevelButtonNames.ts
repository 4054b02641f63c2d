import { builtInLevels } from '../../../src/content/levels';
import { categoryNames } from '../../../src/content/strings/categoryNames';
import { childStrings } from '../../../src/content/strings/childStrings';

const namesByCategoryId: Readonly<Record<string, string>> = categoryNames;

/** Returns the buttons that lead from Home to `word`: a built-in level, or a word of the only list. */
export function getLevelButtonNames(word: string): RegExp[] {
  const level = builtInLevels.find((candidate) => candidate.word === word);
  const tileName = level ? namesByCategoryId[level.categoryId] : childStrings.myWords;
  return [new RegExp(`^${tileName}`), new RegExp(`^${word},`)];
}
