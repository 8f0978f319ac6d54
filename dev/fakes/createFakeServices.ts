import {createFakeAudioPlayer} from './createFakeAudioPlayer';
import {createFakeBilling} from './createFakeBilling';
import {createFakeCryDetector} from './createFakeCryDetector';
import {createFakeDevice} from './createFakeDevice';
import {createFakeFileTransfer} from './createFakeFileTransfer';
import {createFakeHeartSource} from './createFakeHeartSource';
import {createFakeStorage} from './createFakeStorage';
import {createFakeSurfaceBridge} from './createFakeSurfaceBridge';

/** A new install in the foreground, on a store account that owns `ownedProduct`. */
export function createFakeServices(ownedProduct = '') {
  return {
    audioPlayer: createFakeAudioPlayer(),
    billing: createFakeBilling(createFakeStorage({ownedProduct})),
    cryDetector: createFakeCryDetector(),
    device: createFakeDevice(),
    fileTransfer: createFakeFileTransfer(),
    heartSource: createFakeHeartSource(),
    storage: createFakeStorage(),
    surfaceBridge: createFakeSurfaceBridge(),
  };
}
