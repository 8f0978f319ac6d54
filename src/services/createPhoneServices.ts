import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createTrackPlayer} from './audio/createTrackPlayer';
import {createStoreBilling} from './billing/createStoreBilling';
import {createPhoneCryDetector} from './cry/createPhoneCryDetector';
import {createPhoneDevice} from './device/createPhoneDevice';
import {createPhoneFileTransfer} from './files/createPhoneFileTransfer';
import {createWatchHeartSource} from './heart/createWatchHeartSource';
import type {Services} from './Services';
import {createPhoneSurfaceBridge} from './surface/createPhoneSurfaceBridge';

export function createPhoneServices(): Services {
  return {
    audioPlayer: createTrackPlayer(),
    billing: createStoreBilling(),
    cryDetector: createPhoneCryDetector(),
    device: createPhoneDevice(),
    fileTransfer: createPhoneFileTransfer(),
    heartSource: createWatchHeartSource(),
    storage: createAsyncStorage('lullbeat'),
    surfaceBridge: createPhoneSurfaceBridge(),
  };
}
