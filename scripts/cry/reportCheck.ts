/** Prints the outcome, and makes the process exit non-zero unless `hasPassed`. */
export function reportCheck(hasPassed: boolean, description: string): void {
  console.log(`${hasPassed ? 'ok  ' : 'FAIL'} ${description}`);
  if (!hasPassed) {
    process.exitCode = 1;
  }
}
