import {Mutex} from 'async-mutex';
import {
  applyAudioStep,
  getNextAudioStep,
  INITIAL_PLAYER_STATE,
  type AudioStep,
  type AudioTarget,
} from '../../domain/playback/audioSteps';
import {getSound} from '../../domain/sound/sounds';
import type {AudioPlayer, LockScreenCard} from './AudioPlayer';

type Options = {
  getTarget: (nowMs: number) => AudioTarget;
  getCard: (nowMs: number) => LockScreenCard;
  /** Called when the player fails. The sound is reloaded unless it changes the target. */
  onError: () => void;
};

export type AudioOutput = {
  /** Resolves once the player matches the target. */
  synchronizePlayer: () => Promise<void>;
  /** Resolves once the sound has started or failed to, without waiting for its ramp. */
  waitForStart: () => Promise<void>;
};

function callPlayer(player: AudioPlayer, step: AudioStep): Promise<void> {
  switch (step.type) {
    case 'load':
      return player.loadSound(getSound(step.soundId), step.rate);
    case 'setGain':
      return player.setVolume(step.gain);
    case 'setRate':
      return player.setRate(step.rate);
    default:
      return player[step.type]();
  }
}

/** The player's only caller. It reads the target again before each call, so a slow call never applies an outdated one. */
export function createAudioOutput(
  player: AudioPlayer,
  {getTarget, getCard, onError}: Options,
): AudioOutput {
  const mutex = new Mutex();
  let playerState = INITIAL_PLAYER_STATE;
  let shownCard: LockScreenCard | undefined;
  let cancelDelay = () => {};
  let reportStart = () => {};

  const isForeground = () => getTarget(Date.now()).isForeground;

  function waitForDelay(delayMs: number) {
    return new Promise<void>(resolve => {
      cancelDelay = resolve;
      setTimeout(resolve, delayMs);
    });
  }

  function handleError() {
    playerState = {...playerState, transport: 'unknown', soundId: null};
    onError();
  }

  async function applyTarget(nowMs: number) {
    const getNextStep = () => getNextAudioStep(playerState, getTarget(nowMs));
    for (let step = getNextStep(); step; step = getNextStep()) {
      playerState = applyAudioStep(playerState, step);
      try {
        await callPlayer(player, step);
        if (step.type === 'play') {
          reportStart();
        }
      } catch {
        if (step.type === 'stop') {
          // If the sound is still playing, its next progress event retries.
          playerState = {...playerState, transport: 'unknown'};
          return;
        }
        handleError();
      }
      if (step.delayMs && isForeground()) {
        await waitForDelay(step.delayMs);
      }
    }
  }

  async function applyCard(card: LockScreenCard) {
    if (
      card.subtitle !== shownCard?.subtitle ||
      card.isAsleep !== shownCard.isAsleep
    ) {
      shownCard = card;
      // An outdated card is no reason to interrupt the sound.
      await player.setCard(card).catch(() => {});
    }
  }

  function synchronizePlayer() {
    if (mutex.isLocked() && !isForeground()) {
      cancelDelay();
    }
    return mutex.runExclusive(async () => {
      // One time for the whole run: a fade would otherwise never let it finish.
      await applyTarget(Date.now());
      await applyCard(getCard(Date.now()));
    });
  }

  async function waitForStart() {
    if (playerState.transport !== 'playing') {
      // A pending delay belongs to a ramp that was interrupted.
      cancelDelay();
      const start = new Promise<void>(resolve => {
        reportStart = resolve;
      });
      await Promise.race([start, synchronizePlayer()]);
    }
  }

  player.subscribe(({type}) => {
    if (playerState.transport === 'stopped') {
      return;
    }
    if (type === 'error') {
      handleError();
    } else if (type === 'interruptionStart' || type === 'outputLoss') {
      playerState = {...playerState, transport: 'unknown'};
    }
  });

  return {synchronizePlayer, waitForStart};
}
