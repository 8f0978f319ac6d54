/** Checks what can be checked in android/ without the Android SDK. */
import {listFiles} from '../files';
import {runChecks} from '../runChecks';
import {findSyntaxErrors} from '../syntax';
import {findComponentProblems, findServicePermissionProblems} from './manifest';
import {APPLICATION_MODULES, MODULES} from './modules';
import {
  findKotlinReferenceProblems,
  findXmlReferenceProblems,
} from './resources';
import {findTurboModuleProblems} from './turboModules';
import {findWidgetLayoutProblems} from './widgetLayouts';
import {findXmlErrors} from './xml';

runChecks([
  {
    name: 'Kotlin files have valid syntax',
    findProblems: () =>
      listFiles('android', '.kt').flatMap(path =>
        findSyntaxErrors('kotlin', path),
      ),
  },
  {
    name: 'Android XML files are well-formed',
    findProblems: () => findXmlErrors(listFiles('android', '.xml')),
  },
  {
    name: 'Resource references in XML resolve',
    findProblems: () => MODULES.flatMap(findXmlReferenceProblems),
  },
  {
    name: 'Resource references in Kotlin resolve',
    findProblems: () => MODULES.flatMap(findKotlinReferenceProblems),
  },
  {
    name: 'Manifest components match the component classes',
    findProblems: () => APPLICATION_MODULES.flatMap(findComponentProblems),
  },
  {
    name: 'Foreground service types have their permissions',
    findProblems: () =>
      APPLICATION_MODULES.flatMap(findServicePermissionProblems),
  },
  {
    name: 'Widget layouts use only views that RemoteViews allows',
    findProblems: findWidgetLayoutProblems,
  },
  {
    name: 'Kotlin modules implement their generated specs',
    findProblems: findTurboModuleProblems,
  },
]);
