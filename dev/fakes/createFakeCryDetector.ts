import {createCryDetector} from '../../src/services/cry/createCryDetector';
import type {CryDetector, CryEvent} from '../../src/services/cry/CryDetector';
import {createEmitter} from '../../src/utils/createEmitter';
import {
  createFakeMicrophone,
  type FakeMicrophone,
} from './createFakeMicrophone';

export type FakeCryDetector = CryDetector & {
  microphone: FakeMicrophone;
  emitCry: () => void;
};

/** The real detector on a fake microphone, which can also report a cry on demand. */
export function createFakeCryDetector(): FakeCryDetector {
  const microphone = createFakeMicrophone();
  const detector = createCryDetector(microphone);
  const {subscribe, emit} = createEmitter<CryEvent>();
  detector.subscribe(emit);
  return {
    ...detector,
    microphone,
    subscribe,
    emitCry: () => emit({type: 'cry'}),
  };
}
