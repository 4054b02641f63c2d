/** For a list of tall rows. Each render mounts a few rows, within three screen heights. */
export const virtualizationProps = {
  initialNumToRender: 4,
  maxToRenderPerBatch: 2,
  updateCellsBatchingPeriod: 16,
  windowSize: 3,
} as const;
