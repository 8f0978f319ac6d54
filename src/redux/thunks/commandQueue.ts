import {
  isSleepCommand,
  type CommandOutcome,
} from '../../domain/surface/surfaceCommand';
import type {QueueItem} from '../../services/surface/SurfaceBridge';
import {selectIsLoaded} from '../selectors/app';
import {stopPreview} from '../slices/playbackSlice';
import type {AppThunk} from '../types';
import {checkDeadlines} from './deadlines';
import {applyPlaybackCommand, applySleepCommand} from './surfaceCommands';

function acknowledgeCommand(
  commandId: string,
  outcome: CommandOutcome,
): AppThunk<Promise<void>> {
  return async (
    _dispatch,
    _getState,
    {snapshotPublisher, surfaceBridge, unacknowledgedOutcomes},
  ) => {
    await snapshotPublisher.publishNow();
    await surfaceBridge.acknowledgeCommand(commandId, outcome).then(
      () => unacknowledgedOutcomes.delete(commandId),
      () => unacknowledgedOutcomes.set(commandId, outcome),
    );
  };
}

function applyQueue(queue: QueueItem[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, {unacknowledgedOutcomes}) => {
    // Read once, so that a later sleep command cannot overtake one that was left queued.
    const isLogLoaded = selectIsLoaded(getState(), 'sleepLog');

    async function applyCommand({command}: QueueItem) {
      if (command === null) {
        return 'ignored';
      }
      dispatch(checkDeadlines());
      dispatch(stopPreview());
      if (!isSleepCommand(command)) {
        return dispatch(applyPlaybackCommand(command));
      }
      return isLogLoaded ? dispatch(applySleepCommand(command, queue)) : null;
    }

    for (const item of queue) {
      const outcome =
        unacknowledgedOutcomes.get(item.id) ?? (await applyCommand(item));
      if (outcome !== null) {
        await dispatch(acknowledgeCommand(item.id, outcome));
      }
    }
  };
}

/**
 * Applies and acknowledges the queued commands in order, and resolves with whether the queue was readable.
 * Sleep commands stay queued until the log is loaded.
 */
export function drainCommands(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, {commandMutex, surfaceBridge}) =>
    commandMutex.runExclusive(async () => {
      const queue = await surfaceBridge.readCommands().catch(() => null);
      if (queue !== null) {
        await dispatch(applyQueue(queue));
      }
      return queue !== null;
    });
}
