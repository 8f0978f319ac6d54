import {basename} from 'node:path';
import {parse} from 'plist';
import {listFiles, readText} from '../files';
import type {Check} from '../types';
import {compareLists, compareValues, findMatches} from '../compare';
import {
  APP,
  getBuildSetting,
  listTargetFiles,
  TARGET_NAMES,
  WATCH,
  WIDGETS,
} from './project';

type Plist = Record<string, unknown>;

const COMMON_INFO: Plist = {
  CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
  CFBundleShortVersionString: '$(MARKETING_VERSION)',
  CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
};

/** A build passes without these values, and a feature then fails on the device. */
const EXPECTED_INFO: Record<string, Plist> = {
  [APP]: {
    LullbeatDebugEntry: '$(LULLBEAT_DEBUG_ENTRY)',
    NSSupportsLiveActivities: true,
    UIBackgroundModes: ['audio'],
    UIUserInterfaceStyle: 'Dark',
    UIViewControllerBasedStatusBarAppearance: true,
  },
  [WIDGETS]: {
    NSExtension: {NSExtensionPointIdentifier: 'com.apple.widgetkit-extension'},
  },
  [WATCH]: {
    WKApplication: true,
    WKBackgroundModes: ['workout-processing'],
    WKCompanionAppBundleIdentifier: getBuildSetting(
      APP,
      'PRODUCT_BUNDLE_IDENTIFIER',
    ),
  },
};

const APP_GROUP_ENTITLEMENT: Plist = {
  'com.apple.security.application-groups': findMatches(
    readText('ios/Shared/AppAndWidgets/SnapshotStore.swift'),
    /appGroupId = "(.+)"/g,
  ),
};

const EXPECTED_ENTITLEMENTS: Record<string, Plist> = {
  [APP]: APP_GROUP_ENTITLEMENT,
  [WIDGETS]: APP_GROUP_ENTITLEMENT,
  [WATCH]: {'com.apple.developer.healthkit': true},
};

const USAGE_DESCRIPTIONS = [
  {key: 'NSHealthShareUsageDescription', targetNames: [APP, WATCH]},
  {key: 'NSHealthUpdateUsageDescription', targetNames: [APP, WATCH]},
  {key: 'NSMicrophoneUsageDescription', targetNames: [APP]},
  {key: 'NSPhotoLibraryUsageDescription', targetNames: [APP]},
];

function readPlist(path: string): Plist {
  return parse(readText(path)) as Plist;
}

function getInfoPath(targetName: string): string {
  return `ios/${getBuildSetting(targetName, 'INFOPLIST_FILE')}`;
}

function findParseErrors(path: string): string[] {
  try {
    readPlist(path);
    return [];
  } catch (error) {
    return [`${path}: ${String(error)}`];
  }
}

function comparePlist(path: string, expected: Plist = {}): string[] {
  const plist = readPlist(path);
  return Object.entries(expected).flatMap(([key, value]) =>
    compareValues(`${path}: ${key}`, plist[key], value),
  );
}

function findInfoProblems(targetName: string): string[] {
  return comparePlist(getInfoPath(targetName), {
    ...COMMON_INFO,
    ...EXPECTED_INFO[targetName],
  });
}

function findEntitlementProblems(targetName: string): string[] {
  return comparePlist(
    `ios/${getBuildSetting(targetName, 'CODE_SIGN_ENTITLEMENTS')}`,
    EXPECTED_ENTITLEMENTS[targetName],
  );
}

function listFontFiles(targetName: string): string[] {
  return listTargetFiles(targetName, 'Resources')
    .filter(path => /\.[ot]tf$/.test(path))
    .map(path => basename(path));
}

function findFontProblems(targetName: string): string[] {
  const path = getInfoPath(targetName);
  const {UIAppFonts = []} = readPlist(path) as {UIAppFonts?: string[]};
  return compareLists(path, UIAppFonts, listFontFiles(targetName));
}

function findMaskFontProblems(): string[] {
  const loopSeconds = findMatches(
    readText('ios/LullbeatWidgets/Light/BeatLoop.swift'),
    /BeatLoop\(seconds: (\d+)/g,
  );
  return compareLists(
    `${WIDGETS} Resources`,
    listFontFiles(WIDGETS).filter(name => name.startsWith('TimerMask')),
    loopSeconds.map(seconds => `TimerMask${seconds}.otf`),
  );
}

function findUsageDescriptionProblems(): string[] {
  return USAGE_DESCRIPTIONS.flatMap(({key, targetNames}) => {
    const texts = targetNames.map(name => readPlist(getInfoPath(name))[key]);
    return texts.every(text => text && text === texts[0])
      ? []
      : [`${key} must be one non-empty text in ${targetNames.join(' and ')}`];
  });
}

export const plistChecks: Check[] = [
  {
    name: 'Property list syntax',
    findProblems: () =>
      ['.plist', '.entitlements', '.xcprivacy']
        .flatMap(suffix => listFiles('ios', suffix))
        .flatMap(findParseErrors),
  },
  {
    name: 'Info.plist values',
    findProblems: () => TARGET_NAMES.flatMap(findInfoProblems),
  },
  {
    name: 'iOS entitlements and App Group',
    findProblems: () => TARGET_NAMES.flatMap(findEntitlementProblems),
  },
  {
    name: 'iOS fonts',
    findProblems: () => [
      ...TARGET_NAMES.flatMap(findFontProblems),
      ...findMaskFontProblems(),
    ],
  },
  {name: 'iOS usage descriptions', findProblems: findUsageDescriptionProblems},
];
