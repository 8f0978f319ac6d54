import {PermissionsAndroid, Platform} from 'react-native';
import {parseSurfaceCommand} from '../../domain/surface/surfaceCommand';
import NativeSurfaceBridge from '../../native/NativeSurfaceBridge';
import {createEmitter} from '../../utils/createEmitter';
import type {SurfaceBridge} from './SurfaceBridge';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export function createPhoneSurfaceBridge(): SurfaceBridge {
  const {subscribe, emit} = createEmitter<void>();
  NativeSurfaceBridge.onCommandQueued(() => emit());
  NativeSurfaceBridge.enableEvents();

  return {
    subscribe,
    publishSnapshot: snapshot =>
      NativeSurfaceBridge.publishSnapshot(JSON.stringify(snapshot)),
    readAsleepSinceMs: () => NativeSurfaceBridge.readAsleepSinceMs(),
    queueCommand: command =>
      NativeSurfaceBridge.queueCommand(JSON.stringify(command)),
    async readCommands() {
      const queuedCommands = await NativeSurfaceBridge.readCommands();
      return queuedCommands.map(({id, commandJson}) => ({
        id,
        command: parseSurfaceCommand(commandJson),
      }));
    },
    acknowledgeCommand: (commandId, outcome) =>
      NativeSurfaceBridge.acknowledgeCommand(commandId, outcome),
    async requestNotificationPermission() {
      if (
        Platform.OS === 'android' &&
        Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL
      ) {
        await PermissionsAndroid.request(
          'android.permission.POST_NOTIFICATIONS',
        );
      }
    },
  };
}
