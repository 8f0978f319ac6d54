import {execFileSync} from 'node:child_process';
import {rmSync} from 'node:fs';

/** Generates the native interfaces of `src/native/` and returns the output directory. */
export function runCodegen(platform: 'android' | 'ios'): string {
  const outputDirectory = `build/codegen-${platform}`;
  rmSync(outputDirectory, {recursive: true, force: true});
  execFileSync(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.'],
    ...['--targetPlatform', platform],
    ...['--outputPath', outputDirectory],
  ]);
  return outputDirectory;
}
