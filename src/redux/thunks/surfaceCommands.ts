import pTimeout from 'p-timeout';
import {SECOND_MS} from '../../constants/time';
import {resolveSleepTap} from '../../domain/sleep/sleepTap';
import {
  isCommandExpired,
  type CommandOutcome,
  type PlaybackCommand,
  type SleepCommand,
} from '../../domain/surface/surfaceCommand';
import type {QueueItem} from '../../services/surface/SurfaceBridge';
import {selectHasAccess} from '../selectors/app';
import {selectIsRunning} from '../selectors/playback';
import {selectLatestEntry} from '../selectors/sleepLog';
import {stopPlayback} from '../slices/playbackSlice';
import {setColor, setSound, setVolume} from '../slices/settingsSlice';
import {recordSleepCommand} from '../slices/sleepLogSlice';
import type {AppThunk} from '../types';
import {pausePlayback, startPlayback} from './playback';
import {saveSlice} from './storage';

/** A player that never answers would otherwise block the queue, and with it the log. */
const START_TIMEOUT = {milliseconds: 15 * SECOND_MS};

function applyStartCommand(): AppThunk<Promise<CommandOutcome>> {
  return async (dispatch, getState, {audioOutput}) => {
    dispatch(startPlayback());
    await pTimeout(audioOutput.waitForStart(), START_TIMEOUT).catch(() =>
      dispatch(stopPlayback()),
    );
    return selectIsRunning(getState()) ? 'applied' : 'failed';
  };
}

export function applyPlaybackCommand(
  command: PlaybackCommand,
): AppThunk<Promise<CommandOutcome>> {
  return async (dispatch, getState) => {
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
        return dispatch(applyStartCommand());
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
export function applySleepCommand(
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
