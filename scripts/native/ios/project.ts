import {posix} from 'node:path';
import {parse} from '@bacons/xcode/json';
import {readText} from '../files';

export const APP = 'Lullbeat';
export const WIDGETS = 'LullbeatWidgets';
export const WATCH = 'LullbeatWatch';
export const TARGET_NAMES = [APP, WIDGETS, WATCH];

/** The fields that the checks read, from every kind of project object. */
type ProjectObject = {
  isa: string;
  name?: string;
  path?: string;
  mainGroup?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  dstSubfolderSpec?: number;
  dependencies?: string[];
  target?: string;
  productReference?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, string | number | string[]>;
};

export const project = parse(
  readText('ios/Lullbeat.xcodeproj/project.pbxproj'),
) as {rootObject: string; objects: Record<string, ProjectObject>};

export function getObject(id: string | undefined): ProjectObject {
  const object = project.objects[id ?? ''];
  if (!object) {
    throw new RangeError(`id must name a project object, got ${id}`);
  }
  return object;
}

export function getTarget(targetName: string): ProjectObject {
  const target = Object.values(project.objects).find(
    ({isa, name}) => isa === 'PBXNativeTarget' && name === targetName,
  );
  if (!target) {
    throw new RangeError(`targetName must name a target, got ${targetName}`);
  }
  return target;
}

/** Falls back to the project's setting, and to an empty string. */
export function getBuildSetting(
  targetName: string,
  key: string,
  configurationName = 'Release',
): string {
  const [targetValue, projectValue] = [
    getTarget(targetName),
    getObject(project.rootObject),
  ].map(
    owner =>
      getObject(owner.buildConfigurationList)
        .buildConfigurations?.map(getObject)
        .find(({name}) => name === configurationName)?.buildSettings?.[key],
  );
  return String(targetValue ?? projectValue ?? '');
}

export function listPhases(targetName: string, isa: string): ProjectObject[] {
  const {buildPhases = []} = getTarget(targetName);
  return buildPhases.map(getObject).filter(phase => phase.isa === isa);
}

export function listFileIds({files = []}: ProjectObject): string[] {
  return files.flatMap(buildFileId => getObject(buildFileId).fileRef ?? []);
}

/** Returns the path of a file or group, relative to the repository. */
function resolvePath(id: string): string {
  const parentId = Object.keys(project.objects).find(groupId =>
    getObject(groupId).children?.includes(id),
  );
  const parentPath = parentId ? resolvePath(parentId) : 'ios';
  return posix.join(parentPath, getObject(id).path ?? '');
}

export function listTargetFiles(
  targetName: string,
  phaseName: 'Sources' | 'Resources',
): string[] {
  return listPhases(targetName, `PBX${phaseName}BuildPhase`)
    .flatMap(listFileIds)
    .map(resolvePath);
}
