import type {SoundId} from '../../src/domain/sound/sounds';
import type {
  AudioEvent,
  AudioPlayer,
  LockScreenCard,
} from '../../src/services/audio/AudioPlayer';
import {createEmitter} from '../../src/utils/createEmitter';

/** On a phone, a position is 0 to 30 ms old when its report arrives. */
const REPORT_AGE_SECONDS = 0.015;

export type FakeAudioPlayer = AudioPlayer & {
  transport: 'playing' | 'paused' | 'stopped';
  soundId: SoundId | null;
  rate: number;
  gain: number;
  positionSeconds: number;
  card: LockScreenCard | null;
  loadCount: number;
  /** Every gain that was heard, in order. */
  audibleGains: number[];
  isRefusingToPlay: boolean;
  /** While playing, moves the position and reports it, as the native player does without JavaScript timers. */
  advancePosition: (elapsedMs: number) => void;
  /** An error or a lost output also silences the player. */
  emitEvent: (type: Exclude<AudioEvent['type'], 'progress'>) => void;
};

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const {subscribe, emit} = createEmitter<AudioEvent>();
  const player: FakeAudioPlayer = {
    transport: 'stopped',
    soundId: null,
    rate: 1,
    gain: 1,
    positionSeconds: 0,
    card: null,
    loadCount: 0,
    audibleGains: [],
    isRefusingToPlay: false,
    subscribe,
    async loadSound({id}, rate) {
      Object.assign(player, {soundId: id, rate, positionSeconds: 0});
      player.loadCount += 1;
    },
    async play() {
      if (player.soundId === null || player.isRefusingToPlay) {
        throw new Error(`play was refused with soundId ${player.soundId}`);
      }
      player.transport = 'playing';
      player.audibleGains.push(player.gain);
    },
    async pause() {
      player.transport = 'paused';
    },
    async stop() {
      Object.assign(player, {transport: 'stopped', soundId: null});
    },
    async setVolume(gain) {
      player.gain = gain;
      if (player.transport === 'playing') {
        player.audibleGains.push(gain);
      }
    },
    async setRate(rate) {
      player.rate = rate;
    },
    async setCard(card) {
      player.card = card;
    },
    advancePosition(elapsedMs) {
      if (player.transport === 'playing') {
        player.positionSeconds += (elapsedMs / 1000) * player.rate;
        emit({
          type: 'progress',
          positionSeconds:
            player.positionSeconds - REPORT_AGE_SECONDS * player.rate,
        });
      }
    },
    emitEvent(type) {
      if (type === 'error') {
        void player.stop();
      } else if (type === 'outputLoss' && player.transport === 'playing') {
        void player.pause();
      }
      emit({type});
    },
  };
  return player;
}
