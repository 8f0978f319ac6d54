/** Builds both release bundles as the native builds do, and checks their contents and sizes. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, rmSync, statSync} from 'node:fs';
import {SOUNDS} from '../../src/domain/sound/sounds';
import {sumValues} from '../../src/utils/sumValues';
import {getBundleDirectory, listBundledPaths, PLATFORMS} from './bundleFiles';
import {compareValues} from './compare';
import {runChecks} from './runChecks';
import type {Check} from './types';

const MAX_BYTECODE_MB = 5.5;
const MAX_SOUNDS_MB = 25;
const DEV_ONLY_PATTERN = /^(dev|scripts|test|node_modules\/react-native-web)\//;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function buildBundle(platform: string, outputDirectory: string) {
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});
  execFileSync('node_modules/.bin/react-native', [
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', `${outputDirectory}/index.js`],
    ...['--sourcemap-output', `${outputDirectory}/index.map`],
    ...['--assets-dest', outputDirectory],
  ]);
  execFileSync(HERMESC_PATH, [
    ...['-emit-binary', '-O', '-w'],
    ...['-out', `${outputDirectory}/index.hbc`],
    `${outputDirectory}/index.js`,
  ]);
}

function createSizeCheck(
  label: string,
  paths: string[],
  maxMegabytes: number,
): Check {
  const megabytes = sumValues(paths.map(path => statSync(path).size)) / 1e6;
  return {
    name: `${label}: ${megabytes.toFixed(2)} MB`,
    findProblems: () =>
      megabytes > maxMegabytes ? [`must be at most ${maxMegabytes} MB`] : [],
  };
}

for (const platform of PLATFORMS) {
  const outputDirectory = getBundleDirectory(platform);
  buildBundle(platform, outputDirectory);
  const soundPaths = readdirSync(outputDirectory, {
    encoding: 'utf8',
    recursive: true,
  })
    .filter(path => /\.(mov|wav)$/.test(path))
    .map(path => `${outputDirectory}/${path}`);

  runChecks([
    {
      name: `The ${platform} bundle has no development module`,
      findProblems: () =>
        listBundledPaths(platform).filter(path => DEV_ONLY_PATTERN.test(path)),
    },
    {
      name: `The ${platform} bundle has each sound once`,
      findProblems: () =>
        compareValues('The sound count', soundPaths.length, SOUNDS.length),
    },
    createSizeCheck(
      `The ${platform} bytecode`,
      [`${outputDirectory}/index.hbc`],
      MAX_BYTECODE_MB,
    ),
    createSizeCheck(`The ${platform} sounds`, soundPaths, MAX_SOUNDS_MB),
  ]);
}
