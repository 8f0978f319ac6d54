import {findOverlappingEntries} from '../support/entries';
import type {TestApp} from '../support/startApp';
import {readStoredEntries, readStoredSettings} from '../support/storedValues';
import {FADE_MS, type Model} from './model';

const EXPECTED_TRANSPORTS = {
  idle: 'stopped',
  paused: 'paused',
  playing: 'playing',
  fading: 'playing',
  soothing: 'playing',
};

function checkStatusMatchesPlayer(app: TestApp) {
  expect(app.audioPlayer.transport).toBe(EXPECTED_TRANSPORTS[app.getStatus()]);
  expect(app.getSnapshot()?.status).toBe(app.getStatus());
}

function checkSoundWasRequested(model: Model, app: TestApp) {
  if (app.audioPlayer.transport === 'playing') {
    expect(model.request).toBe('on');
    expect(model.elapsedMs).toBeLessThan(model.timerEndsAtMs + FADE_MS);
  }
}

function checkGainIsWithinVolume(model: Model, app: TestApp) {
  expect(Math.max(...app.audioPlayer.audibleGains)).toBeLessThanOrEqual(
    model.maxVolume,
  );
  if (app.audioPlayer.transport === 'playing') {
    expect(app.audioPlayer.gain).toBeLessThanOrEqual(
      app.store.getState().settings.volume,
    );
  }
}

function checkMicrophoneIsClosedAtIdle(app: TestApp) {
  if (app.getStatus() === 'idle') {
    expect(app.cryDetector.microphone.isCapturing).toBe(false);
  }
}

function checkNoEntryIsLostOrDoubled(model: Model, app: TestApp) {
  const entries = readStoredEntries(app.storage.values);
  const durableInstants = [
    ...entries.flatMap(({startAt, endAt}) => [startAt, endAt]),
    ...app.surfaceBridge.queue.map(({command}) =>
      new Date(command!.issuedAtMs).toISOString(),
    ),
  ];
  expect(durableInstants).toEqual(
    expect.arrayContaining(model.acknowledgedInstants),
  );
  expect(findOverlappingEntries(entries)).toEqual([]);
}

/** No event chooses the preset's values or changes the manual tempo. */
function checkNoPresetOrHeartIsStored(app: TestApp) {
  const {soundId, colorHex, brightness, tempoBpm} = readStoredSettings(
    app.storage.values,
  );
  expect(soundId).not.toBe('shush');
  expect(colorHex).not.toBe('#FF5A3C');
  expect([brightness, tempoBpm, app.getSnapshot()?.tempoBpm]).toEqual([
    0.6, 60, 60,
  ]);
}

export function checkInvariants(model: Model, app: TestApp) {
  checkStatusMatchesPlayer(app);
  checkSoundWasRequested(model, app);
  checkGainIsWithinVolume(model, app);
  checkMicrophoneIsClosedAtIdle(app);
  checkNoEntryIsLostOrDoubled(model, app);
  checkNoPresetOrHeartIsStored(app);
}
