import {listFiles, readText} from '../files';

export const APPLICATION_MODULES = ['app', 'wear'] as const;
export const MODULES = [...APPLICATION_MODULES, 'shared'] as const;
export type GradleModule = (typeof MODULES)[number];

export function listModuleFiles(module: GradleModule, suffix = ''): string[] {
  return listFiles(`android/${module}/src`, suffix);
}

export function readNamespace(module: GradleModule): string {
  const path = `android/${module}/build.gradle`;
  const namespace = /namespace (?:= )?"(.+)"/.exec(readText(path))?.[1];
  if (namespace === undefined) {
    throw new Error(`${path} declares no namespace`);
  }
  return namespace;
}
