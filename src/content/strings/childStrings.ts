import { formatCount } from './formatCount';

/** Displayed text and accessibility labels of the child screens other than Level Play. */
export const childStrings = {
  home: 'Home',
  back: 'Back',
  play: 'Let’s play!',
  grownUps: 'Grown-ups',
  myWords: 'My Words',
  nextLevel: 'Next level',
  collectionComplete: 'You finished them all!',
  renderError: 'Oops, I dropped\nmy crayons!',
  setup: {
    greeting: 'Hello!',
    offline: 'Connect to the internet once to get started',
  },
  download: {
    progressLabel: 'Downloading',
    inProgress: 'Getting your crayons ready…',
    failed: 'The crayons didn’t arrive.\nLet’s try again!',
    retry: 'Retry',
  },
} as const;

export interface TileStatus {
  readonly starCount: number;
  readonly isLocked?: boolean;
  readonly isComplete?: boolean;
}

export function getStarCountLabel(starCount: number): string {
  return formatCount(starCount, 'star');
}

/** Labels the tile of a category, a list or a level: "dog, 2 stars" or "Q, locked". */
export function getTileLabel(
  name: string,
  { starCount, isLocked, isComplete }: TileStatus,
): string {
  if (isLocked) return `${name}, locked`;
  return `${name}, ${getStarCountLabel(starCount)}${isComplete ? ', finished' : ''}`;
}

export function getWritingLabel(word: string): string {
  return `Your writing for ${word}`;
}
