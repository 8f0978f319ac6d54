import fc from 'fast-check';
import {HOUR_MS, MINUTE_MS} from '../../src/constants/time';
import {checkDeadlines} from '../../src/redux/thunks/deadlines';
import {moveClock} from '../support/clock';
import {restartApp} from '../support/startApp';
import {failReadOf} from '../support/storedValues';
import {defineEvent} from './defineEvent';
import {FADE_MS, passTime, requestPause} from './model';

const waitEvent = defineEvent(
  'wait',
  fc.constantFrom(5000, MINUTE_MS, 20 * MINUTE_MS, HOUR_MS, 4 * HOUR_MS),
  (model, {app}, durationMs) => passTime(model, app, durationMs),
);

const fadeEvent = defineEvent(
  'waitForFade',
  fc.nat(FADE_MS),
  async (model, {app}, offsetMs) => {
    const durationMs = model.timerEndsAtMs + offsetMs - model.elapsedMs;
    if (durationMs > 0 && durationMs < Infinity) {
      await passTime(model, app, durationMs);
    }
  },
);

const clockEvent = defineEvent(
  'moveClock',
  fc.constantFrom(-HOUR_MS, -5000, 5000, HOUR_MS),
  (model, {app}, offsetMs) => {
    // Two changes with no event between them would be one change.
    app.store.dispatch(checkDeadlines());
    moveClock(offsetMs);
    // The app cannot tell a change forward from a suspended phone.
    model.elapsedMs += Math.max(0, offsetMs);
  },
);

const foregroundEvent = defineEvent(
  'setForeground',
  fc.boolean(),
  (_model, {app}, isForeground) => app.setForeground(isForeground),
);

const cryEvent = defineEvent('cry', fc.constant(null), (_model, {app}) =>
  app.emitCry(),
);

const heartEvent = defineEvent(
  'heartSample',
  fc.constantFrom(72, 88, 130, NaN),
  (_model, {app}, bpm) => app.emitHeartSamples(bpm),
);

const callStartEvent = defineEvent(
  'startCall',
  fc.constant(null),
  (model, {app}) => {
    requestPause(model, 'interrupted');
    return app.emitAudioEvents('interruptionStart');
  },
);

const callEndEvent = defineEvent(
  'endCall',
  fc.constant(null),
  (model, {app}) => {
    if (model.request === 'interrupted') {
      model.request = 'on';
    }
    return app.emitAudioEvents('interruptionEnd');
  },
);

/** A call or an error in the next second would count as the cause of this pause. */
const outputLossEvent = defineEvent(
  'disconnectHeadphones',
  fc.constant(null),
  async (model, {app}) => {
    requestPause(model, 'paused');
    await app.emitAudioEvents('outputLoss');
    await passTime(model, app, 1001);
  },
);

const playerErrorEvent = defineEvent(
  'failPlayer',
  fc.boolean(),
  async (_model, {app}, isReloadRefused) => {
    app.audioPlayer.isRefusingToPlay = isReloadRefused;
    await app.emitAudioEvents('error');
    app.audioPlayer.isRefusingToPlay = false;
  },
);

const accessEvent = defineEvent(
  'setOwnedProduct',
  fc.constantFrom('lifetime', 'monthly', null),
  (_model, {app}, productId) => app.setOwnedProduct(productId),
);

const storageEvent = defineEvent(
  'setStorageFull',
  fc.boolean(),
  (_model, {app}, isFull) => {
    app.storage.isFull = isFull;
  },
);

const processEndEvent = defineEvent(
  'endProcess',
  fc.option(fc.constantFrom('sleepLog', 'settings', 'entitlement'), {freq: 2}),
  async (model, system, unreadableKey) => {
    model.request = 'off';
    system.app = await restartApp(
      system.app,
      unreadableKey ? failReadOf(unreadableKey) : {},
    );
  },
);

/** A repeated event is more frequent. */
export const SYSTEM_EVENTS = [
  waitEvent,
  waitEvent,
  waitEvent,
  fadeEvent,
  clockEvent,
  foregroundEvent,
  cryEvent,
  cryEvent,
  heartEvent,
  callStartEvent,
  callEndEvent,
  outputLossEvent,
  playerErrorEvent,
  accessEvent,
  storageEvent,
  processEndEvent,
];
