/** Text that several adult screens share. */
export const adultStrings = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  tryAgain: 'Try again',
} as const;
