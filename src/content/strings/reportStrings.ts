import type { Level } from '../../domain/levels/level';

import { formatCount } from './formatCount';

/** Text of the screens that report on one collection or one level. */
export const reportStrings = {
  formatLevelName,
  formatDate,
  formatStarCount: (starCount: number): string => formatCount(starCount, 'star'),
  formatFraction: (completedCount: number, levelCount: number): string =>
    `${completedCount} of ${levelCount}`,
  formatProgress: (completedCount: number, levelCount: number, starCount: number): string =>
    `${completedCount} of ${formatCount(levelCount, 'level')} done, ${formatCount(starCount, 'star')}`,
  levelsDone: 'Levels done',
  locked: 'Locked',
  notPlayed: 'Not played yet',
  printSheets: 'Print tracing sheets',
  printSheetsDetail: 'Practice on paper with a crayon',
  writingTitle: 'Your child’s writing',
  noWriting: 'As your child plays, their own writing takes the place of the gray letters.',
  lockedCollection: 'These levels are part of the full version.',
  lockedLevel: 'Part of the full version',
  formatLastPlayed: (datetime: string): string => `Last played ${formatDate(datetime)}`,
  samples: {
    first: {
      title: 'First',
      replayLabel: 'Replay first writing',
      placeholder: {
        title: 'Not written yet',
        message: 'Your child’s own writing will appear here.',
      },
    },
    latest: {
      title: 'Latest',
      replayLabel: 'Replay latest writing',
      placeholder: { title: 'Latest', message: 'Appears when they write it again' },
    },
  },
  lastRunTitle: 'How it went last time',
  speaking: 'Speaking',
  writing: 'Writing',
  playLevel: 'Play this level',
} as const;

function formatLevelName({ kind, word }: Level): string {
  if (kind === 'letter') return `Letter ${word}`;
  return kind === 'number' ? `Number ${word}` : word;
}

/** `datetime` is an ISO datetime. The date is that of the device's time zone. */
function formatDate(datetime: string): string {
  return new Date(datetime).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  });
}
