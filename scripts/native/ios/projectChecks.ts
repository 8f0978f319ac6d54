import {listFiles} from '../files';
import type {Check} from '../types';
import {compareLists, compareValues, findMatches} from '../compare';
import {
  APP,
  getBuildSetting,
  getObject,
  getTarget,
  listFileIds,
  listPhases,
  listTargetFiles,
  project,
  TARGET_NAMES,
  WATCH,
  WIDGETS,
} from './project';

/** A file belongs to the targets of the first directory that contains it. */
const MEMBERSHIPS = [
  {directory: 'ios/Lullbeat/', targetNames: [APP]},
  {directory: 'ios/LullbeatWidgets/', targetNames: [WIDGETS]},
  {directory: 'ios/LullbeatWatch/', targetNames: [WATCH]},
  {directory: 'ios/Shared/AppAndWatch/', targetNames: [APP, WATCH]},
  {directory: 'ios/Shared/AppAndWidgets/', targetNames: [APP, WIDGETS]},
  {directory: 'ios/Shared/WidgetsAndWatch/', targetNames: [WIDGETS, WATCH]},
  {directory: 'ios/', targetNames: TARGET_NAMES},
  {directory: 'src/assets/fonts/', targetNames: TARGET_NAMES},
];

const PHASES = [
  {phaseName: 'Sources', pattern: /\.(swift|mm?)$/},
  {phaseName: 'Resources', pattern: /\.(otf|ttf|xcassets|xcprivacy)$/},
] as const;

/** `dstSubfolderSpec` is Xcode's code for the destination directory. */
const EMBEDDED_TARGETS = [
  {targetName: WIDGETS, dstSubfolderSpec: 13, idSuffix: 'widgets'},
  {targetName: WATCH, dstSubfolderSpec: 16, idSuffix: 'watchkitapp'},
];

const CONFIGURATION_NAMES = ['Debug', 'Release'];
const DEBUG_ENTRIES = ['dev/device/index', 'index'];

function findIdProblems(): string[] {
  const valuesJson = JSON.stringify(Object.values(project.objects));
  const referencedIds = findMatches(valuesJson, /"([0-9A-F]{24})"/g);
  return compareLists('Project objects', Object.keys(project.objects), [
    ...new Set([project.rootObject, ...referencedIds]),
  ]);
}

function listExpectedFiles(targetName: string): string[] {
  const paths = [...listFiles('ios'), ...listFiles('src/assets/fonts')]
    // Xcode refers to an asset catalog as one file.
    .map(path => path.replace(/(?<=\.xcassets)\/.*/, ''));
  return [...new Set(paths)].filter(path =>
    MEMBERSHIPS.find(({directory}) =>
      path.startsWith(directory),
    )?.targetNames.includes(targetName),
  );
}

function findMembershipProblems(targetName: string): string[] {
  const expectedPaths = listExpectedFiles(targetName);
  return PHASES.flatMap(({phaseName, pattern}) =>
    compareLists(
      `${targetName} ${phaseName}`,
      listTargetFiles(targetName, phaseName),
      expectedPaths.filter(path => pattern.test(path)),
    ),
  );
}

function findEmbeddingProblems(): string[] {
  return EMBEDDED_TARGETS.flatMap(({targetName, dstSubfolderSpec}) => {
    const target = getTarget(targetName);
    const isDependency = getTarget(APP).dependencies?.some(
      id => getObject(getObject(id).target) === target,
    );
    const isCopied = listPhases(APP, 'PBXCopyFilesBuildPhase')
      .filter(phase => phase.dstSubfolderSpec === dstSubfolderSpec)
      .flatMap(listFileIds)
      .some(id => id === target.productReference);
    return isDependency && isCopied
      ? []
      : [`${APP} must depend on ${targetName} and embed its product`];
  });
}

function findIdentityProblems(configurationName: string): string[] {
  return EMBEDDED_TARGETS.flatMap(({targetName, idSuffix}) => {
    const compareWithApp = (key: string, suffix = '') =>
      compareValues(
        `${targetName} ${configurationName} ${key}`,
        getBuildSetting(targetName, key, configurationName),
        getBuildSetting(APP, key, configurationName) + suffix,
      );
    return [
      ...compareWithApp('MARKETING_VERSION'),
      ...compareWithApp('CURRENT_PROJECT_VERSION'),
      ...compareWithApp('PRODUCT_BUNDLE_IDENTIFIER', `.${idSuffix}`),
    ];
  });
}

function findEntryProblems(): string[] {
  const debugEntry = getBuildSetting(APP, 'LULLBEAT_DEBUG_ENTRY', 'Debug');
  const releaseEntry = getBuildSetting(APP, 'ENTRY_FILE', 'Release');
  return [
    ...compareValues('Release ENTRY_FILE', releaseEntry, 'index.js'),
    ...(DEBUG_ENTRIES.includes(debugEntry)
      ? []
      : [
          `LULLBEAT_DEBUG_ENTRY must be ${DEBUG_ENTRIES.join(' or ')}, got "${debugEntry}"`,
        ]),
  ];
}

export const projectChecks: Check[] = [
  {name: 'Xcode project ids', findProblems: findIdProblems},
  {
    name: 'Xcode target membership',
    findProblems: () => TARGET_NAMES.flatMap(findMembershipProblems),
  },
  {name: 'Xcode embedded targets', findProblems: findEmbeddingProblems},
  {
    name: 'iOS versions and bundle ids',
    findProblems: () => CONFIGURATION_NAMES.flatMap(findIdentityProblems),
  },
  {name: 'iOS JavaScript entries', findProblems: findEntryProblems},
];
