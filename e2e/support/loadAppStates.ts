import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { AppState } from './appState';

const statesDirectory = path.join(__dirname, '../states');

/** Returns the states of every `states/<subject>States.ts`, from the export named like the file. */
export function loadAppStates(): AppState[] {
  // Playwright collects tests synchronously, which rules out `import()`.
  const loadModule = createRequire(__filename);
  return readdirSync(statesDirectory)
    .filter((fileName) => fileName.endsWith('States.ts'))
    .flatMap((fileName) => {
      const exportName = path.basename(fileName, '.ts');
      const states = loadModule(path.join(statesDirectory, fileName))[exportName];
      if (!Array.isArray(states))
        throw new Error(`${fileName} must export the array ${exportName}`);
      return states;
    });
}
