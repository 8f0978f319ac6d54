import type {SgNode} from '@ast-grep/napi';
import {readText} from '../files';
import {parseSource} from '../syntax';
import {listModuleFiles, type GradleModule} from './modules';

export type KotlinClass = {
  path: string;
  name: string;
  qualifiedName: string;
  superclassName: string | undefined;
  sourceText: string;
};

function findChildren(node: SgNode, kind: string): SgNode[] {
  return node.children().filter(child => child.kind() === kind);
}

function findSuperclassName(declaration: SgNode): string | undefined {
  // Unlike an interface, the superclass has a constructor call.
  return findChildren(declaration, 'delegation_specifier')
    .flatMap(specifier => findChildren(specifier, 'constructor_invocation'))
    .flatMap(invocation => findChildren(invocation, 'user_type'))[0]
    ?.text();
}

function readClasses(path: string): KotlinClass[] {
  const packageName = /^package (.+)$/m.exec(readText(path))?.[1];
  const root = parseSource('kotlin', path);
  return findChildren(root, 'class_declaration').map(declaration => {
    const name = findChildren(declaration, 'type_identifier')[0]?.text() ?? '';
    return {
      path,
      name,
      qualifiedName: `${packageName}.${name}`,
      superclassName: findSuperclassName(declaration),
      sourceText: declaration.text(),
    };
  });
}

/** Returns the top-level classes of `module`. */
export function listClasses(module: GradleModule): KotlinClass[] {
  return listModuleFiles(module, '.kt').flatMap(readClasses);
}
