import type {
  CommandOutcome,
  SurfaceCommand,
} from '../../domain/surface/surfaceCommand';
import type {SurfaceSnapshot} from '../../domain/surface/surfaceSnapshot';
import type {Subscribe} from '../../utils/createEmitter';

/** `command` is null when the item is malformed or has an unknown type. */
export type QueueItem = {id: string; command: SurfaceCommand | null};

export type SurfaceBridge = {
  publishSnapshot: (snapshot: SurfaceSnapshot) => Promise<void>;
  /** Returns `asleepSinceMs` of the last published snapshot, which may be from an earlier process. */
  readAsleepSinceMs: () => Promise<number | null>;
  queueCommand: (command: SurfaceCommand) => Promise<void>;
  /** Returns the unacknowledged commands, oldest first. */
  readCommands: () => Promise<QueueItem[]>;
  acknowledgeCommand: (
    commandId: string,
    outcome: CommandOutcome,
  ) => Promise<void>;
  /** Asks for the permission that Android's live display needs. */
  requestNotificationPermission: () => Promise<void>;
  /** Signals that a command was queued. */
  subscribe: Subscribe<void>;
};
