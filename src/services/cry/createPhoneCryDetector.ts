import NativeMicrophone from '../../native/NativeMicrophone';
import {createCryDetector} from './createCryDetector';
import type {CryDetector} from './CryDetector';

export function createPhoneCryDetector(): CryDetector {
  return createCryDetector(NativeMicrophone);
}
