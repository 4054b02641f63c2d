/** Displayed text and accessibility labels of the child screens other than Level Play. */
export const childStrings = {
  download: {
    progressLabel: 'Downloading',
    inProgress: 'Getting your crayons ready…',
    failed: 'The download didn’t finish. Let’s try again!',
    retry: 'Retry',
  },
} as const;
