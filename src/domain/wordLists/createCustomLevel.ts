import type { Level } from '../levels/level';

import type { CustomWord } from './customList';

/** A custom word is the parent's own content, so its level is always free. */
export function createCustomLevel(word: CustomWord): Level {
  return {
    id: word.id,
    categoryId: word.listId,
    kind: 'custom',
    word: word.text,
    pictureAsset: '',
    order: word.order,
    isFree: true,
    keyword: null,
    spokenAs: word.spokenAs,
    acceptedTranscripts: [],
  };
}
