/** Checks that Swift and Kotlin declare the snapshot and the command as TypeScript does. */
import {compareLists, findMatches} from '../compare';
import {runChecks} from '../runChecks';
import {parseSource} from '../syntax';
import {ENUM_VALUES, RECORD_FIELDS} from './typescript';

const KOTLIN_DIRECTORY = 'android/shared/src/main/java/app/lullbeat/shared';

const IMPLEMENTATIONS = [
  {
    language: 'swift',
    paths: [
      'ios/Shared/SurfaceSnapshot.swift',
      'ios/Shared/SurfaceCommand.swift',
    ],
    enumValuePattern: /^\s*case (\w+)$/gm,
  },
  {
    language: 'kotlin',
    paths: [
      `${KOTLIN_DIRECTORY}/SurfaceSnapshot.kt`,
      `${KOTLIN_DIRECTORY}/SurfaceCommand.kt`,
    ],
    enumValuePattern: /\("(\w+)"\)/g,
  },
] as const;

const JSON_TYPES: Record<string, string> = {
  Bool: 'boolean',
  Boolean: 'boolean',
  Double: 'number',
  Int: 'number',
  Long: 'number',
  String: 'string',
  ...Object.fromEntries(Object.keys(ENUM_VALUES).map(name => [name, 'string'])),
};

function listFields(declaration: string): string[] {
  return [...declaration.matchAll(/va[lr] (\w+): (\w+)(\??)/g)].map(
    ([, name, typeName, optionalMark]) =>
      `${name}: ${JSON_TYPES[typeName!]}${optionalMark}`,
  );
}

function findDifferences({
  language,
  paths,
  enumValuePattern,
}: (typeof IMPLEMENTATIONS)[number]) {
  const declarations = paths.flatMap(path =>
    parseSource(language, path).findAll({rule: {kind: 'class_declaration'}}),
  );
  const getDeclaration = (typeName: string) =>
    declarations
      .find(
        node =>
          node.find({rule: {kind: 'type_identifier'}})?.text() === typeName,
      )
      ?.text() ?? '';

  return [
    ...Object.entries(RECORD_FIELDS).flatMap(([name, fields]) =>
      compareLists(name, listFields(getDeclaration(name)), fields),
    ),
    ...Object.entries(ENUM_VALUES).flatMap(([name, values]) =>
      compareLists(
        name,
        findMatches(getDeclaration(name), enumValuePattern),
        values,
      ),
    ),
  ];
}

runChecks(
  IMPLEMENTATIONS.map(implementation => ({
    name: `The surface protocol in ${implementation.language} matches TypeScript`,
    findProblems: () => findDifferences(implementation),
  })),
);
