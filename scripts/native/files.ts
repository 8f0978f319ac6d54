import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';

/** Lists the files under `directory` that end with `suffix`, leaving out what Git ignores. */
export function listFiles(directory: string, suffix = ''): string[] {
  const output = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', directory],
    {encoding: 'utf8'},
  );
  return output
    .split('\n')
    .filter(path => path.endsWith(suffix) && existsSync(path));
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}
