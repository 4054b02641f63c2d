/** Returns the `code` that an Expo module attaches to its rejections and error events. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
