import { builtInLevels } from '../../src/content/levels';

/** Completes the first `levelCount` levels of a category, or all of them, with 3, 2, 1, 3... stars. */
export function buildCategoryProgress(
  categoryId: string,
  levelCount?: number,
): Record<string, { stars: number }> {
  const levels = builtInLevels
    .filter((level) => level.categoryId === categoryId)
    .slice(0, levelCount);
  return Object.fromEntries(levels.map(({ id }, index) => [id, { stars: 3 - (index % 3) }]));
}
