import {runCodegen} from '../codegen';
import {listFiles, readText} from '../files';
import type {Check} from '../types';
import {findMatches} from '../compare';

type CodegenConfig = {
  name: string;
  ios: {modulesProvider: Record<string, string>};
};

const {codegenConfig} = JSON.parse(readText('package.json')) as {
  codegenConfig: CodegenConfig;
};

const MODULES = Object.entries(codegenConfig.ios.modulesProvider).map(
  ([moduleName, className]) => ({moduleName, className}),
);

type NativeModule = (typeof MODULES)[number];

/** Returns an empty string if no file in the app target has this name. */
function readSource(fileName: string): string {
  return listFiles('ios/Lullbeat', `/${fileName}`).map(readText).join('');
}

/** Returns the method signatures from `declaration` to its `@end`, each on one line. */
function listSignatures(header: string, declaration: string): string[] {
  const [body] = findMatches(
    header,
    new RegExp(`${declaration} (.*?)@end`, 'gs'),
  );
  if (body === undefined) {
    throw new RangeError(`The generated header has no ${declaration}`);
  }
  return findMatches(body, /^(- [^;]+);/gm).map(collapseWhitespace);
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** A missing protocol method is only a compiler warning, and crashes when it is called. */
function findSpecProblems(
  header: string,
  {moduleName, className}: NativeModule,
): string[] {
  const spec = `Native${moduleName}Spec`;
  const emitSelectors = findMatches(
    listSignatures(header, `@interface ${spec}Base`).join(),
    /(emit[A-Z]\w+:?)/g,
  );
  const expectedCode = [
    `@interface ${className} : ${spec}Base <${spec}`,
    `@implementation ${className} `,
    `moduleName { return @"${moduleName}"; }`,
    `<facebook::react::${spec}JSI>`,
    ...listSignatures(header, `@protocol ${spec}`).map(line => `${line} {`),
    ...emitSelectors.map(selector => `[self ${selector}`),
  ];
  const adapter = collapseWhitespace(readSource(`${className}.mm`));
  return expectedCode
    .filter(code => !adapter.includes(code))
    .map(code => `${className}.mm: missing ${code}`);
}

/** Converts a message such as `purchase:productId resolve:resolve` to its selector. */
function getSelector(message: string): string {
  return findMatches(message, /(\w+:)/g).join('') || message;
}

function findSwiftCallProblems({
  moduleName,
  className,
}: NativeModule): string[] {
  const adapter = readSource(`${className}.mm`);
  const swiftFileName = `${moduleName}Module.swift`;
  const swiftSource = readSource(swiftFileName);
  const exportedNames = [
    ...findMatches(swiftSource, /@objc\(([\w:]+)\)\s+public func/g),
    ...findMatches(swiftSource, /@objc public var (\w+)/g),
  ];
  const usedNames = [
    ...findMatches(adapter, /Module\.shared ([^\]]+)\]/g).map(getSelector),
    ...findMatches(adapter, /Module\.shared\.(\w+)/g),
  ];
  return usedNames
    .filter(name => !exportedNames.includes(name))
    .map(name => `${className}.mm: ${swiftFileName} does not export ${name}`);
}

function readGeneratedHeader(): string {
  const {name} = codegenConfig;
  const directory = `${runCodegen('ios')}/build/generated/ios/ReactCodegen`;
  return readText(`${directory}/${name}/${name}.h`);
}

export const adapterChecks: Check[] = [
  {
    name: 'iOS adapters against the generated specs',
    findProblems: () => {
      const header = readGeneratedHeader();
      return MODULES.flatMap(module => findSpecProblems(header, module));
    },
  },
  {
    name: 'iOS adapters against the Swift modules',
    findProblems: () => MODULES.flatMap(findSwiftCallProblems),
  },
];
