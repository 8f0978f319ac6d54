import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** `id` repeats the id inside `commandJson`, so that a malformed command can be acknowledged. */
export type QueuedCommand = {id: string; commandJson: string};

export interface Spec extends TurboModule {
  /** Stores a `SurfaceSnapshot` and redraws the widgets, the live display and the watch. */
  publishSnapshot(snapshotJson: string): Promise<void>;
  /** Returns `asleepSinceMs` of the last published snapshot, which may be from an earlier process. */
  readAsleepSinceMs(): Promise<number | null>;
  /** Durably appends a `SurfaceCommand` to the queue. */
  queueCommand(commandJson: string): Promise<void>;
  /** Returns the unacknowledged commands, oldest first. Rejects when the queue is unreadable. */
  readCommands(): Promise<QueuedCommand[]>;
  /** Durably removes the command and passes its `CommandOutcome` to whatever awaits it. */
  acknowledgeCommand(commandId: string, outcome: string): Promise<void>;
  /** Enables events. JavaScript calls it after subscribing. */
  enableEvents(): void;
  readonly onCommandQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SurfaceBridge');
