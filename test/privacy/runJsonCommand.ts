import { execSync } from 'node:child_process';

/** Runs an installed command-line tool offline with `--json`, and parses its output. */
export function runJsonCommand(command: string) {
  const output = execSync(`npx --no -- ${command} --json`, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return JSON.parse(output);
}
