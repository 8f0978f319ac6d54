import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {runCodegen} from '../codegen';
import {listFiles, readText} from '../files';
import {listClasses, type KotlinClass} from './kotlinClasses';

const PACKAGE_PATH =
  'android/app/src/main/java/app/lullbeat/LullbeatPackage.kt';

const KOTLIN_TYPES_BY_JAVA_TYPE: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

/** Returns each abstract method as `name(Type, Type)`, with Kotlin's type names. */
function listAbstractMethods(javaText: string): string[] {
  return [...javaText.matchAll(/abstract \S+ (\w+)\((.*)\);/g)].map(
    ([, name, parameters = '']) => {
      const types = [...parameters.matchAll(/\w+(?= \w+(?:,|$))/g)].map(
        ([type]) => KOTLIN_TYPES_BY_JAVA_TYPE[type] ?? type,
      );
      return `${name}(${types.join(', ')})`;
    },
  );
}

/** Returns each overriding method as `name(Type, Type)`. */
function listOverrides(kotlinText: string): string[] {
  return [...kotlinText.matchAll(/override fun (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameters = '']) => {
      const types = parameters.match(/(?<=: )\w+/g) ?? [];
      return `${name}(${types.join(', ')})`;
    },
  );
}

function compareWithSpec(
  {path, name, superclassName, sourceText}: KotlinClass,
  specText: string,
): string[] {
  const overrides = listOverrides(sourceText);
  const missingOverrides = listAbstractMethods(specText).filter(
    method => !overrides.includes(method),
  );
  const unusedEmitters = (specText.match(/emit\w+(?=\()/g) ?? []).filter(
    emitter => !sourceText.includes(`${emitter}(`),
  );
  const isRegistered = readText(PACKAGE_PATH).includes(
    `${superclassName}.NAME to ::${name}`,
  );
  return [
    ...missingOverrides.map(method => `${path}: ${method} is not overridden`),
    ...unusedEmitters.map(emitter => `${path}: ${emitter} is never called`),
    ...(isRegistered ? [] : [`${PACKAGE_PATH}: ${name} is not registered`]),
  ];
}

export function findTurboModuleProblems(): string[] {
  const outputDirectory = runCodegen('android');
  const generatedPaths = readdirSync(outputDirectory, {
    encoding: 'utf8',
    recursive: true,
  });
  const classes = listClasses('app');
  return listFiles('src/native', '.ts').flatMap(typeScriptPath => {
    const specName = `${basename(typeScriptPath, '.ts')}Spec`;
    const specPath = generatedPaths.find(
      path => basename(path) === `${specName}.java`,
    );
    const moduleClass = classes.find(
      ({superclassName}) => superclassName === specName,
    );
    if (specPath === undefined) {
      return [`${typeScriptPath}: codegen wrote no ${specName}.java`];
    }
    if (moduleClass === undefined) {
      return [`${typeScriptPath}: no Kotlin class extends ${specName}`];
    }
    return compareWithSpec(
      moduleClass,
      readText(join(outputDirectory, specPath)),
    );
  });
}
