import {readText} from '../files';
import {
  listModuleFiles,
  MODULES,
  readNamespace,
  type GradleModule,
} from './modules';
import {readElements} from './xml';

const RESOURCE_PATH_PATTERN = /\/res\/([a-z]+)[^/]*\/([^./]+)\./;

/** Returns the resources that the file defines, each as `type/name`. */
function readDefinitions(path: string): string[] {
  const [, directoryType, fileName] = RESOURCE_PATH_PATTERN.exec(path) ?? [];
  if (directoryType === undefined) {
    return [];
  }
  if (directoryType === 'values') {
    return readElements(path)
      .filter(({depth}) => depth === 1)
      .map(
        ({tag, attributes}) =>
          `${tag.replace(/^\w+-array$/, 'array')}/${attributes.name}`,
      );
  }
  const ids = path.endsWith('.xml')
    ? readText(path).match(/(?<=@\+)id\/\w+/g)
    : null;
  return [`${directoryType}/${fileName}`, ...(ids ?? [])];
}

function listDefinitions(module: GradleModule): string[] {
  return listModuleFiles(module).flatMap(readDefinitions);
}

/** XML sees the resources of its own module and of the shared module. */
export function findXmlReferenceProblems(module: GradleModule): string[] {
  const definitions = [
    ...listDefinitions(module),
    ...listDefinitions('shared'),
  ];
  return listModuleFiles(module, '.xml').flatMap(path =>
    [...readText(path).matchAll(/(?<=@)[a-z]+\/[\w.]+/g)]
      .filter(([reference]) => !definitions.includes(reference))
      .map(([reference]) => `${path}: @${reference} is not defined`),
  );
}

/** Returns the package of the `R` class that `className` denotes in `sourceText`. */
function resolveResourcePackage(sourceText: string, className: string): string {
  const alias = className === 'R' ? '' : ` as ${className}`;
  const importMatch = new RegExp(`^import (.+)\\.R${alias}$`, 'm').exec(
    sourceText,
  );
  const packageMatch =
    className === 'R' ? /^package (.+)$/m.exec(sourceText) : null;
  return (importMatch ?? packageMatch)?.[1] ?? '';
}

/** An `R` class holds only the resources of its own module. */
export function findKotlinReferenceProblems(module: GradleModule): string[] {
  const definitionsByPackage = new Map(
    MODULES.filter(other => other === module || other === 'shared').map(
      visibleModule => [
        readNamespace(visibleModule),
        listDefinitions(visibleModule),
      ],
    ),
  );
  return listModuleFiles(module, '.kt').flatMap(path => {
    const sourceText = readText(path);
    return [...sourceText.matchAll(/(?<![\w.])(R|SharedR)\.([a-z]+)\.(\w+)/g)]
      .filter(([, className = '', type, name]) => {
        const packageName = resolveResourcePackage(sourceText, className);
        return !definitionsByPackage
          .get(packageName)
          ?.includes(`${type}/${name}`);
      })
      .map(([reference]) => `${path}: ${reference} is not defined`);
  });
}
