import type { CategoryId } from '../../domain/levels/level';

export const categoryNames: Record<CategoryId, string> = {
  alphabet: 'Alphabet',
  numbers: 'Numbers',
  colors: 'Colors',
  animals: 'Animals',
  outdoors: 'Outdoors',
  hospital: 'Hospital',
  school: 'School',
};
