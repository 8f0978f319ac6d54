import uuid from 'react-native-uuid';
import {
  parseSurfaceCommand,
  type CommandOutcome,
  type SurfaceCommand,
} from '../../src/domain/surface/surfaceCommand';
import type {SurfaceSnapshot} from '../../src/domain/surface/surfaceSnapshot';
import type {
  QueueItem,
  SurfaceBridge,
} from '../../src/services/surface/SurfaceBridge';
import {createEmitter} from '../../src/utils/createEmitter';

export type CommandFields = Partial<SurfaceCommand>;

export type FakeSurfaceBridge = SurfaceBridge & {
  queue: QueueItem[];
  snapshots: SurfaceSnapshot[];
  /** What an earlier process published last. */
  storedSnapshot?: SurfaceSnapshot;
  outcomes: CommandOutcome[];
  permissionRequestCount: number;
  /** Queues a command that a widget issues now, and signals the app. */
  sendCommand: (fields: CommandFields) => void;
};

export function createQueueItem(fields: CommandFields): QueueItem {
  const command = {
    id: uuid.v4(),
    issuedAtMs: Date.now(),
    origin: 'widget',
    ...fields,
  };
  return {
    id: command.id,
    command: parseSurfaceCommand(JSON.stringify(command)),
  };
}

export function createFakeSurfaceBridge(): FakeSurfaceBridge {
  const {subscribe, emit} = createEmitter<void>();
  const bridge: FakeSurfaceBridge = {
    queue: [],
    snapshots: [],
    outcomes: [],
    permissionRequestCount: 0,
    subscribe,
    async publishSnapshot(snapshot) {
      bridge.snapshots.push(snapshot);
    },
    readAsleepSinceMs: async () =>
      (bridge.snapshots.at(-1) ?? bridge.storedSnapshot)?.asleepSinceMs ?? null,
    queueCommand: async command => bridge.sendCommand(command),
    readCommands: async () => bridge.queue,
    async acknowledgeCommand(commandId, outcome) {
      bridge.queue = bridge.queue.filter(({id}) => id !== commandId);
      bridge.outcomes.push(outcome);
    },
    async requestNotificationPermission() {
      bridge.permissionRequestCount += 1;
    },
    sendCommand(fields) {
      bridge.queue = [...bridge.queue, createQueueItem(fields)];
      emit();
    },
  };
  return bridge;
}
