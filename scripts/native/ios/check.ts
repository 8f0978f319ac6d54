/** Checks what can be checked in `ios/` without Xcode. It finds no Swift type error. */
import {runChecks} from '../runChecks';
import {adapterChecks} from './adapterChecks';
import {plistChecks} from './plistChecks';
import {projectChecks} from './projectChecks';
import {schemeChecks} from './schemeChecks';
import {swiftChecks} from './swiftChecks';

runChecks([
  ...projectChecks,
  ...schemeChecks,
  ...plistChecks,
  ...swiftChecks,
  ...adapterChecks,
]);
