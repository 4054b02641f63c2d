import { runInThisContext } from 'node:vm';

import { onReactionError } from 'mobx';

// A test's `process` is a copy made by Jest, which receives no events.
const nodeProcess: NodeJS.Process = runInThisContext('process');

/** Runs `task`, and rejects if a promise rejection or a MobX reaction error goes unhandled. */
export async function failOnUnhandledError(task: () => Promise<void>): Promise<void> {
  const errors: unknown[] = [];
  const recordError = (error: unknown): void => void errors.push(error);
  const removeReactionListener = onReactionError(recordError);
  nodeProcess.on('unhandledRejection', recordError);
  try {
    await task();
  } finally {
    nodeProcess.off('unhandledRejection', recordError);
    removeReactionListener();
  }
  if (errors.length > 0) throw new Error(`Unhandled ${String(errors[0])}`, { cause: errors[0] });
}
