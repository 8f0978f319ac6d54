import type {AudioPlayer} from './audio/AudioPlayer';
import type {Billing} from './billing/Billing';
import type {CryDetector} from './cry/CryDetector';
import type {Device} from './device/Device';
import type {FileTransfer} from './files/FileTransfer';
import type {HeartSource} from './heart/HeartSource';
import type {KeyValueStorage} from './storage/KeyValueStorage';
import type {SurfaceBridge} from './surface/SurfaceBridge';

/** Everything that reaches the platform. An entry point builds it and hands it to the store. */
export type Services = {
  audioPlayer: AudioPlayer;
  billing: Billing;
  cryDetector: CryDetector;
  device: Device;
  fileTransfer: FileTransfer;
  heartSource: HeartSource;
  storage: KeyValueStorage;
  surfaceBridge: SurfaceBridge;
};
