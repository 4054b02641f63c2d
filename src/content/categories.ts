import { createGlyphIconAsset } from '../domain/levels/glyphIcon';
import type { Category } from '../domain/levels/level';

const categoryDefinitions: readonly Omit<Category, 'nameKey' | 'order'>[] = [
  { id: 'alphabet', iconAsset: createGlyphIconAsset('ABC'), isFreePartial: true },
  { id: 'numbers', iconAsset: createGlyphIconAsset('123'), isFreePartial: false },
  { id: 'colors', iconAsset: 'rainbow', isFreePartial: false },
  { id: 'animals', iconAsset: 'lion', isFreePartial: false },
  { id: 'outdoors', iconAsset: 'deciduous-tree', isFreePartial: false },
  { id: 'hospital', iconAsset: 'ambulance', isFreePartial: false },
  { id: 'school', iconAsset: 'backpack', isFreePartial: false },
];

/** In display order. */
export const categories: readonly Category[] = categoryDefinitions.map((definition, order) => ({
  ...definition,
  nameKey: definition.id,
  order,
}));
