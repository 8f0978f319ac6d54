import {listFiles} from '../files';
import {findSyntaxErrors, parseSource} from '../syntax';
import type {Check} from '../types';
import {listTargetFiles, TARGET_NAMES} from './project';

const swiftPaths = listFiles('ios', '.swift');

function listDeclaredTypes(path: string): string[] {
  // The grammar uses `class_declaration` for structs, enums and extensions too.
  return parseSource('swift', path)
    .findAll({rule: {kind: 'class_declaration'}})
    .filter(node => node.field('declaration_kind')?.text() !== 'extension')
    .flatMap(node => node.field('name')?.text() ?? []);
}

function listIdentifiers(path: string): string[] {
  const kinds = [{kind: 'type_identifier'}, {kind: 'simple_identifier'}];
  const nodes = parseSource('swift', path).findAll({rule: {any: kinds}});
  return [...new Set(nodes.map(node => node.text()))];
}

/** Finds uses of a type that only another target compiles. */
function findUnavailableTypes(targetName: string): string[] {
  const sourcePaths = listTargetFiles(targetName, 'Sources');
  const targetPaths = swiftPaths.filter(path => sourcePaths.includes(path));
  const targetTypes = targetPaths.flatMap(listDeclaredTypes);
  const unavailableTypes = swiftPaths
    .flatMap(listDeclaredTypes)
    .filter(typeName => !targetTypes.includes(typeName));
  return targetPaths.flatMap(path =>
    listIdentifiers(path)
      .filter(identifier => unavailableTypes.includes(identifier))
      .map(typeName => `${path}: ${typeName} is not compiled in ${targetName}`),
  );
}

export const swiftChecks: Check[] = [
  {
    name: 'Swift syntax',
    findProblems: () =>
      swiftPaths.flatMap(path => findSyntaxErrors('swift', path)),
  },
  {
    name: 'Swift types in each target',
    findProblems: () => TARGET_NAMES.flatMap(findUnavailableTypes),
  },
];
