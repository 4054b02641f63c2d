/** Prints the result of one check, and sets a failing exit code unless `hasPassed`. */
export function reportCheck(hasPassed: boolean, description: string): void {
  console.log(`${hasPassed ? 'ok  ' : 'FAIL'} ${description}`);
  if (!hasPassed) process.exitCode = 1;
}
