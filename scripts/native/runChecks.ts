import type {Check} from './types';

/** Prints each check's result and sets a failing exit code if any finds a problem. */
export function runChecks(checks: Check[]): void {
  for (const {name, findProblems} of checks) {
    const problems = findProblems();
    console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
    for (const problem of problems) {
      console.log(`     ${problem}`);
      process.exitCode = 1;
    }
  }
}
