import type { CategoryId } from '../domain/levels/level';

import type { SceneryName } from './scenery/sceneries';
import { type Accent, accents } from './theme';

interface CollectionTheme {
  readonly accent: Accent;
  readonly scenery: SceneryName;
}

export const customListTheme: CollectionTheme = { accent: accents.violet, scenery: 'house' };

const categoryThemes: Readonly<Record<string, CollectionTheme>> = {
  alphabet: { accent: accents.coral, scenery: 'blocks' },
  numbers: { accent: accents.blue, scenery: 'balloons' },
  colors: { accent: accents.violet, scenery: 'rainbow' },
  animals: { accent: accents.amber, scenery: 'farm' },
  outdoors: { accent: accents.green, scenery: 'park' },
  hospital: { accent: accents.teal, scenery: 'clinic' },
  school: { accent: accents.pink, scenery: 'schoolyard' },
} satisfies Record<CategoryId, CollectionTheme>;

/** `collectionId` is a `LevelCollection.id` or a `Level.categoryId`. Custom lists share one theme. */
export function getCollectionTheme(collectionId: string): CollectionTheme {
  return categoryThemes[collectionId] ?? customListTheme;
}
