import { formatCount } from './formatCount';

export const parentsCornerStrings = {
  title: 'Parents Corner',
  formatLevelTotal: (levelCount: number): string =>
    levelCount === 0 ? 'Ready to begin' : `${formatCount(levelCount, 'level')} done`,
  formatStarTotal: (starCount: number): string =>
    starCount === 0 ? 'Stars will add up here' : `${formatCount(starCount, 'star')} so far`,
  failedWrites: {
    title: 'Some changes are not saved yet',
    message: 'This device may be out of space. Free some up before you close the app.',
  },
  practice: {
    title: 'Worth another go',
    emptyTitle: 'Nothing to practice right now',
    emptyMessage: 'Tricky levels will show up here.',
    formatPlayLabel: (levelName: string): string => `Play ${levelName}`,
  },
  progress: 'Progress',
  showAll: 'Show all topics',
  showFewer: 'Show fewer topics',
  settingsDetail: 'Writing, voice',
  wordLists: 'My Word Lists',
  formatListCount: (listCount: number): string =>
    listCount === 0 ? 'None yet' : formatCount(listCount, 'list'),
} as const;
