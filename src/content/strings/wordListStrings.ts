import type { ListFormMessages } from '../../domain/wordLists/createListFormSchema';
import { MAX_PASTE_LENGTH, MAX_WORD_COUNT } from '../../domain/wordLists/wordListLimits';

import { formatCount } from './formatCount';

const wordCountLimit = `A list holds up to ${MAX_WORD_COUNT} words.`;

export const wordListsStrings = {
  title: 'My Word Lists',
  introduction: 'Your child taps My Words to play these.',
  /** Five letters, one for each tile of the picture. */
  emptySampleWord: 'WORDS',
  emptyTitle: 'Add the words that matter',
  emptyMessage:
    'Family names, pets or this week’s spelling words. Each one becomes a level to hear, say and write.',
  create: 'New word list',
  formatSummary: (completedCount: number, wordCount: number): string =>
    `${formatCount(wordCount, 'word')} · ${completedCount} done`,
  edit: 'Edit',
  formatEditLabel: (listName: string): string => `Edit ${listName}`,
  print: 'Print',
  formatPrintLabel: (listName: string): string => `Print ${listName}`,
  formatDeleteLabel: (listName: string): string => `Delete ${listName}`,
  formatDeleteTitle: (listName: string): string => `Delete “${listName}”?`,
  deleteMessage: 'Its words, stars and saved handwriting are deleted too. This can’t be undone.',
  deleteConfirm: 'Delete list',
} as const;

export const editorStrings = {
  createTitle: 'New word list',
  editTitle: 'Edit word list',
  name: 'List name',
  namePlaceholder: 'Family, Pets, Week 1…',
  words: 'Words',
  formatWordCount: (wordCount: number): string => `${wordCount} of ${MAX_WORD_COUNT}`,
  formatWordLabel: (position: number): string => `Word ${position}`,
  wordPlaceholder: 'Type a word',
  formatHearLabel: (position: number): string => `Hear word ${position}`,
  formatDeleteLabel: (position: number): string => `Delete word ${position}`,
  formatReorderLabel: (position: number): string => `Reorder word ${position}`,
  moveUp: 'Move up',
  moveDown: 'Move down',
  formatMoveAnnouncement: (position: number): string => `Moved to position ${position}`,
  addHint: '+ Change how it sounds',
  formatAddHintLabel: (position: number): string => `Change how word ${position} sounds`,
  hint: 'Sounds like',
  formatHintLabel: (position: number): string => `Word ${position} sounds like`,
  hintPlaceholder: 'Type it as you say it',
  formatHintSummary: (hint: string): string => `Sounds like “${hint}”`,
  hintHelp: 'Such as “neev” for Niamh.',
  formatSuggestion: (spelling: string): string => `Use “${spelling}”`,
  addWord: 'Add a word',
  listFull: `${wordCountLimit} Start another list for more.`,
  save: 'Save',
  saveFailedTitle: 'The list wasn’t saved',
  saveFailedMessage: 'Your words are still here. Free up some storage, then save again.',
  discardTitle: 'Discard your changes?',
  discardMessage: 'This list has changes that aren’t saved yet.',
  discardConfirm: 'Discard changes',
  discardCancel: 'Keep editing',
} as const;

export const pasteStrings = {
  title: 'Paste a list',
  help: 'Paste words from a message or a spreadsheet, one per line or with commas between them. Bullets and numbering are left out.',
  fieldLabel: 'Words to add',
  placeholder: '1. cat\n2. dog\n3. ice cream',
  discardMessage: 'These words haven’t been added to the list yet.',
  found: 'Words found',
  formatInvalidCount: (wordCount: number): string => `${wordCount} to fix after adding`,
  formatAddLabel: (wordCount: number): string =>
    wordCount === 0 ? 'Add words' : `Add ${formatCount(wordCount, 'word')}`,
  tooLong: `You can paste up to ${MAX_PASTE_LENGTH.toLocaleString('en-US')} characters. Copy only the words.`,
  formatTooManyWords: (excessCount: number): string =>
    `${wordCountLimit} Take out ${formatCount(excessCount, 'word')} to add the rest.`,
} as const;

export const listFormMessages: ListFormMessages = {
  nameMissing: 'Give the list a name.',
  formatTooLong: (length, maxLength) => `Use up to ${maxLength} characters. This has ${length}.`,
  nameTaken: 'You already have a list with this name.',
  noWords: 'Add at least one word.',
  tooManyWords: wordCountLimit,
  wordMissing: 'Type the word, or delete this row.',
  wordRepeated: 'This word is already in the list.',
  formatInvalidCharacter: (character) =>
    character.toLowerCase() === character.toUpperCase()
      ? `Use letters only. Take out the “${character}”.`
      : `Use the letters A to Z. Replace the “${character}”.`,
};
