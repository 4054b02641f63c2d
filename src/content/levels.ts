import type { Category, CategoryId, Level, LevelKind } from '../domain/levels/level';

import generatedTranscripts from './acceptedTranscripts.generated.json';
import { categories } from './categories';
import { type LevelDefinition, levelDefinitions } from './levelDefinitions';

/** The number of free levels at the start of a partly free category: the letters A to P. */
const FREE_LEVEL_COUNT = 16;

const levelKinds: Record<CategoryId, LevelKind> = {
  alphabet: 'letter',
  numbers: 'number',
  colors: 'color',
  animals: 'word',
  outdoors: 'word',
  hospital: 'word',
  school: 'word',
};

const transcriptsByLevelId: Record<string, readonly string[]> = generatedTranscripts;

function createLevel(category: Category, definition: LevelDefinition, order: number): Level {
  const id = `${category.id}-${definition.word.toLowerCase()}`;
  return {
    id,
    categoryId: category.id,
    kind: levelKinds[category.id],
    word: definition.word,
    pictureAsset: definition.pictureAsset,
    order,
    isFree: category.isFreePartial && order < FREE_LEVEL_COUNT,
    keyword: definition.keyword ?? null,
    spokenAs: definition.spokenAs ?? null,
    acceptedTranscripts: transcriptsByLevelId[id] ?? [],
  };
}

export const builtInLevels: readonly Level[] = categories.flatMap((category) =>
  levelDefinitions[category.id].map((definition, order) =>
    createLevel(category, definition, order),
  ),
);
