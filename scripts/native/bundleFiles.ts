import {relative} from 'node:path';
import {readText} from './files';

export const PLATFORMS = ['android', 'ios'];

export function getBundleDirectory(platform: string): string {
  return `build/bundle-${platform}`;
}

/** Returns each module's path relative to the project. */
export function listBundledPaths(platform: string): string[] {
  const sourceMap = readText(`${getBundleDirectory(platform)}/index.map`);
  const {sources} = JSON.parse(sourceMap) as {sources: string[]};
  return sources.map(path => relative('.', path));
}
