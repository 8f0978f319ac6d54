import fc from 'fast-check';
import {DAY_MS} from '../../src/constants/time';
import {selectLatestEntry} from '../../src/redux/selectors/sleepLog';
import {stopPlayback} from '../../src/redux/slices/playbackSlice';
import {
  setColor,
  setSound,
  setVolume,
} from '../../src/redux/slices/settingsSlice';
import {changeCryDetection} from '../../src/redux/thunks/cry';
import {changeTimer, startPlayback} from '../../src/redux/thunks/playback';
import {logSleepTap} from '../../src/redux/thunks/sleepLog';
import type {TestApp} from '../support/startApp';
import {defineEvent} from './defineEvent';
import {requestPause, requestStart, restartTimer} from './model';

const SURFACES = ['widget', 'live', 'watch'] as const;
const appOrSurface = fc.constantFrom('app', ...SURFACES);
const anyOrigin = fc.constantFrom('app', 'card', ...SURFACES);

const startEvent = defineEvent('start', anyOrigin, (model, {app}, origin) => {
  requestStart(model, app);
  if (origin === 'card') {
    return app.emitAudioEvents('remotePlay');
  }
  return origin === 'app'
    ? app.dispatch(startPlayback())
    : app.sendCommand({type: 'startPlayback', origin});
});

const stopEvent = defineEvent('stop', appOrSurface, (model, {app}, origin) => {
  model.request = 'off';
  return origin === 'app'
    ? app.dispatch(stopPlayback())
    : app.sendCommand({type: 'stopPlayback', origin});
});

const pauseEvent = defineEvent(
  'pause',
  fc.constantFrom('card', 'live'),
  (model, {app}, origin) => {
    requestPause(model, 'paused');
    return origin === 'card'
      ? app.emitAudioEvents('remotePause')
      : app.sendCommand({type: 'pausePlayback', origin});
  },
);

const timerEvent = defineEvent(
  'setTimer',
  fc.constantFrom(null, 1, 30, 120),
  (model, {app}, timerMinutes) => {
    restartTimer(model, timerMinutes);
    return app.dispatch(changeTimer(timerMinutes));
  },
);

const settingEvent = defineEvent(
  'changeSetting',
  fc.constantFrom(
    setSound('deepWomb'),
    setSound('fan'),
    setColor('#8FD6A8'),
    setVolume(0),
    setVolume(0.2),
    setVolume(1),
  ),
  (_model, {app}, action) => app.dispatch(action),
);

const watchEvent = defineEvent(
  'sendWatchCommand',
  fc.constantFrom(
    {type: 'setSound', soundId: 'soft'},
    {type: 'setColor', colorHex: '#B7A2FF'},
    {type: 'setVolume', volume: 0.1},
    {type: 'setVolume', volume: 3},
  ),
  (_model, {app}, fields) => app.sendCommand({...fields, origin: 'watch'}),
);

const cryDetectionEvent = defineEvent(
  'setCryDetection',
  fc.boolean(),
  (_model, {app}, isEnabled) => app.dispatch(changeCryDetection(isEnabled)),
);

/** Whether the tap fits the log that the parent sees, with no storage error showing. */
function isTapValid(app: TestApp, type: 'logAsleep' | 'logAwake') {
  const state = app.store.getState();
  const entry = selectLatestEntry(state);
  const elapsedMs = entry
    ? Date.now() - Date.parse(entry.endAt ?? entry.startAt)
    : Infinity;
  const fitsEntry =
    entry?.endAt === null
      ? type === 'logAwake' && elapsedMs <= DAY_MS
      : type === 'logAsleep';
  return state.storage.sleepLog === 'ready' && elapsedMs >= 500 && fitsEntry;
}

const sleepEvent = defineEvent(
  'tapSleep',
  fc.tuple(fc.constantFrom('logAsleep', 'logAwake'), appOrSurface),
  async (model, {app}, [type, origin]) => {
    const isValid = isTapValid(app, type);
    await (origin === 'app'
      ? app.dispatch(logSleepTap(type))
      : app.sendCommand({type, origin}));
    // A surface redraws at once, whereas the app shows a failed write.
    const isFailureShown =
      origin === 'app' &&
      app.store.getState().storage.sleepLog === 'writeFailed';
    if (isValid && !isFailureShown) {
      model.acknowledgedInstants.push(new Date().toISOString());
    }
  },
);

/** A repeated event is more frequent. */
export const PARENT_EVENTS = [
  startEvent,
  startEvent,
  startEvent,
  stopEvent,
  pauseEvent,
  timerEvent,
  settingEvent,
  watchEvent,
  cryDetectionEvent,
  sleepEvent,
  sleepEvent,
  sleepEvent,
];
