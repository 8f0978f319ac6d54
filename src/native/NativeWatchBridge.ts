import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type HeartReading = {bpm: number};

export interface Spec extends TurboModule {
  /** Resolves with `noWatch`, `appNotInstalled`, `notReachable` or `connected`. Never rejects. */
  getStatus(): Promise<string>;
  /** Enables events. JavaScript calls it after subscribing. */
  enableEvents(): void;
  readonly onHeartReading: CodegenTypes.EventEmitter<HeartReading>;
  /** Signals that `getStatus` may have a new answer. */
  readonly onStatusChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WatchBridge');
