export const worksheetStrings = {
  title: 'Tracing sheets',
  formatPreviewLabel: (text: string): string => `Preview of the row for ${text}`,
  previewCaption: 'Four levels per page, on US Letter or A4.',
  formatSelectedCount: (selectedCount: number, levelCount: number): string =>
    `${selectedCount} of ${levelCount} selected`,
  selectAll: 'Select all',
  selectNone: 'Select none',
  formatLockedLevels: (levelCount: number): string =>
    `${levelCount} levels are locked. The full version lets you play and print them.`,
  seeFullVersion: 'See the full version',
  print: 'Print',
  selectToPrint: 'Select a level to print',
  preparing: 'Preparing the sheets…',
  failedTitle: 'The sheets didn’t print',
  failedMessage: 'Your selection is still here. Try again.',
  sheet: {
    instruction: 'Say it out loud. Start at the green dot and trace. Then write it by yourself!',
    name: 'Name',
    date: 'Date',
  },
} as const;
