import {resolveSleepTap} from '../../domain/sleep/sleepTap';
import {
  isCommandExpired,
  isSleepCommand,
  type CommandOutcome,
  type PlaybackCommand,
  type SleepCommand,
} from '../../domain/surface/surfaceCommand';
import type {QueueItem} from '../../services/surface/SurfaceBridge';
import {selectHasAccess, selectIsLoaded} from '../selectors/app';
import {selectIsRunning} from '../selectors/playback';
import {selectLatestEntry} from '../selectors/sleepLog';
import {stopPlayback, stopPreview} from '../slices/playbackSlice';
import {setColor, setSound, setVolume} from '../slices/settingsSlice';
import {recordSleepCommand} from '../slices/sleepLogSlice';
import type {AppThunk} from '../types';
import {checkDeadlines} from './deadlines';
import {pausePlayback, startPlayback} from './playback';
import {saveSlice} from './storage';

function applyPlaybackCommand(
  command: PlaybackCommand,
): AppThunk<Promise<CommandOutcome>> {
  return async (dispatch, getState, {audioOutput}) => {
    if (isCommandExpired(command, Date.now())) {
      return 'ignored';
    }
    const isSilencing =
      command.type === 'stopPlayback' || command.type === 'pausePlayback';
    if (!isSilencing && !selectHasAccess(getState())) {
      return 'noAccess';
    }
    switch (command.type) {
      case 'startPlayback':
        dispatch(startPlayback());
        await audioOutput.waitForStart();
        return selectIsRunning(getState()) ? 'applied' : 'failed';
      case 'pausePlayback':
        dispatch(pausePlayback('user'));
        return 'applied';
      case 'stopPlayback':
        dispatch(stopPlayback());
        return 'applied';
      case 'setSound':
        dispatch(setSound(command.soundId));
        break;
      case 'setColor':
        dispatch(setColor(command.colorHex));
        break;
      case 'setVolume':
        dispatch(setVolume(command.volume));
        break;
    }
    // The system may suspend the process as soon as the command is acknowledged.
    await dispatch(saveSlice('settings'));
    return 'applied';
  };
}

/** Resolves with null while the result is not in storage, so that the command stays queued. */
function applySleepCommand(
  command: SleepCommand,
  queue: QueueItem[],
): AppThunk<Promise<CommandOutcome | null>> {
  return async (dispatch, getState) => {
    const {appliedCommandIds} = getState().sleepLog;
    let outcome: CommandOutcome = 'applied';

    if (!appliedCommandIds.includes(command.id)) {
      const result = resolveSleepTap(command, selectLatestEntry(getState()));
      const queuedIds = appliedCommandIds.filter(id =>
        queue.some(item => item.id === id),
      );
      dispatch(
        recordSleepCommand({
          result,
          appliedCommandIds: [...queuedIds, command.id],
        }),
      );
      outcome = result.status === 'changed' ? 'applied' : 'ignored';
    }
    return (await dispatch(saveSlice('sleepLog'))) ? outcome : null;
  };
}

/** Applies and acknowledges the queued commands in order. Sleep commands stay queued until the log is loaded. */
export function drainCommands(): AppThunk<Promise<void>> {
  return (
    dispatch,
    getState,
    {commandMutex, snapshotPublisher, surfaceBridge},
  ) =>
    commandMutex.runExclusive(async () => {
      // A command that cannot be read or acknowledged stays queued for the next drain.
      const queue = await surfaceBridge.readCommands().catch(() => []);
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
        const outcome = await applyCommand(item);
        if (outcome !== null) {
          await snapshotPublisher.publishNow();
          await surfaceBridge
            .acknowledgeCommand(item.id, outcome)
            .catch(() => {});
        }
      }
    });
}
