export const MAX_WORD_COUNT = 50;

// Each length is a number of characters.
export const MAX_NAME_LENGTH = 30;
export const MAX_WORD_LENGTH = 12;
export const MAX_HINT_LENGTH = 40;
export const MAX_PASTE_LENGTH = 10_000;
