import {getSound} from '../../../src/domain/sound/sounds';
import {
  emitNativeEvents,
  type NativeEvent,
  nativePlayer,
  pauseNativePlayer,
} from './trackPlayerNativeMock';
import {PLATFORMS, startPlayer} from './trackPlayerSetup';

const PAUSE: NativeEvent = [
  'playback-play-when-ready-changed',
  {playWhenReady: false},
];
const TRANSIENT_LOSS: NativeEvent = ['remote-duck', {paused: true}];
const PERMANENT_LOSS: NativeEvent = [
  'remote-duck',
  {paused: true, permanent: true},
];
const GAIN_OR_DUCK: NativeEvent = ['remote-duck', {paused: false}];
const FAILURE: NativeEvent = ['playback-error', {}];

const rain = getSound('rain');

describe.each(PLATFORMS)('playback monitoring on %s', platform => {
  describe('pauses', () => {
    it('reports disconnected headphones as an output loss', async () => {
      const {events} = await startPlayer(platform);

      pauseNativePlayer();
      await emitNativeEvents(PAUSE);

      expect(events).toEqual([{type: 'outputLoss'}]);
    });

    it('does not resume after headphones are disconnected', async () => {
      await startPlayer(platform);

      pauseNativePlayer();
      await emitNativeEvents(PAUSE);

      expect(await nativePlayer.getPlayWhenReady()).toBe(false);
    });

    it.each(['pause', 'stop'] as const)('ignores its own %s', async command => {
      const {player, events} = await startPlayer(platform);

      await player[command]();
      await emitNativeEvents(PAUSE);

      expect(events).toEqual([]);
    });

    it.each(['pause', 'stop'] as const)(
      'ignores its own %s when the event arrives after the next play',
      async command => {
        const {player, events} = await startPlayer(platform);
        await player[command]();
        await player.loadSound(rain, 1);
        await player.play();

        await emitNativeEvents(PAUSE);

        expect(events).toEqual([]);
      },
    );

    it('reports one output loss when a late event accompanies a real one', async () => {
      const {player, events} = await startPlayer(platform);
      await player.pause();
      await player.play();

      pauseNativePlayer();
      await emitNativeEvents(PAUSE, PAUSE);

      expect(events).toEqual([{type: 'outputLoss'}]);
    });

    it('ignores the state changes of a repeat', async () => {
      const {events} = await startPlayer(platform);

      await emitNativeEvents(
        ['playback-state', {state: 'loading'}],
        ['playback-state', {state: 'ready'}],
        ['playback-state', {state: 'playing'}],
      );

      expect(events).toEqual([]);
    });
  });

  describe('interruptions', () => {
    it('reports the start and the end', async () => {
      const {events} = await startPlayer(platform);

      await emitNativeEvents(TRANSIENT_LOSS, GAIN_OR_DUCK);

      expect(events).toEqual([
        {type: 'interruptionStart'},
        {type: 'interruptionEnd'},
      ]);
    });

    it('leaves resuming to the receiver', async () => {
      const {player} = await startPlayer(platform);
      await emitNativeEvents(TRANSIENT_LOSS);
      await player.pause();

      await emitNativeEvents(GAIN_OR_DUCK);

      expect(await nativePlayer.getPlayWhenReady()).toBe(false);
    });

    it.each([
      ['follows', [TRANSIENT_LOSS, PAUSE]],
      ['immediately precedes', [PAUSE, TRANSIENT_LOSS]],
    ])(
      'reports no output loss for a pause that %s the start',
      async (_order, nativeEvents) => {
        const {events} = await startPlayer(platform);

        pauseNativePlayer();
        await emitNativeEvents(...nativeEvents);

        expect(events).toEqual([{type: 'interruptionStart'}]);
      },
    );

    it('reports both in order when the pause is confirmed before the start', async () => {
      const {events} = await startPlayer(platform);

      pauseNativePlayer();
      await emitNativeEvents(PAUSE);
      await emitNativeEvents(TRANSIENT_LOSS);

      expect(events).toEqual([
        {type: 'outputLoss'},
        {type: 'interruptionStart'},
      ]);
    });

    it('does not reject a play that an interruption overtakes', async () => {
      const {player} = await startPlayer(platform);
      await player.pause();
      nativePlayer.play.mockImplementationOnce(() =>
        emitNativeEvents(TRANSIENT_LOSS),
      );

      await expect(player.play()).resolves.toBeUndefined();
    });

    it('detects an output loss after an interruption that never ended', async () => {
      const {player, events} = await startPlayer(platform);
      await emitNativeEvents(TRANSIENT_LOSS);
      await player.pause();
      await player.play();

      pauseNativePlayer();
      await emitNativeEvents(PAUSE);

      expect(events).toEqual([
        {type: 'interruptionStart'},
        {type: 'outputLoss'},
      ]);
    });

    it('reports a permanent loss as one output loss', async () => {
      const {events} = await startPlayer(platform);

      pauseNativePlayer();
      await emitNativeEvents(PERMANENT_LOSS, PAUSE);

      expect(events).toEqual([{type: 'outputLoss'}]);
    });

    it('reports no end once the loss has become permanent', async () => {
      const {events} = await startPlayer(platform);

      await emitNativeEvents(TRANSIENT_LOSS, PERMANENT_LOSS, GAIN_OR_DUCK);

      expect(events).toEqual([
        {type: 'interruptionStart'},
        {type: 'outputLoss'},
      ]);
    });
  });

  describe('errors', () => {
    it('reports a failure once', async () => {
      const {events} = await startPlayer(platform);

      await emitNativeEvents(FAILURE, FAILURE);

      expect(events).toEqual([{type: 'error'}]);
    });

    it('reports a failure of the reloaded sound', async () => {
      const {player, events} = await startPlayer(platform);
      await emitNativeEvents(FAILURE);
      await player.loadSound(rain, 1);

      await emitNativeEvents(FAILURE);

      expect(events).toEqual([{type: 'error'}, {type: 'error'}]);
    });

    it('reports no output loss for the pause that a failure causes', async () => {
      const {events} = await startPlayer(platform);

      pauseNativePlayer();
      await emitNativeEvents(FAILURE, PAUSE);

      expect(events).toEqual([{type: 'error'}]);
    });

    it('reports an error when the player cannot confirm a pause', async () => {
      const {events} = await startPlayer(platform);
      nativePlayer.getPlayWhenReady.mockRejectedValueOnce(new Error('unbound'));

      await emitNativeEvents(PAUSE);

      expect(events).toEqual([{type: 'error'}]);
    });
  });
});

describe('playback monitoring only on android', () => {
  it('reports nothing for a duck', async () => {
    const {events} = await startPlayer('android');

    await emitNativeEvents(GAIN_OR_DUCK, GAIN_OR_DUCK);

    expect(events).toEqual([]);
  });

  it('sets the volume again after a duck', async () => {
    const {player} = await startPlayer('android');
    await player.setVolume(0.6);

    await emitNativeEvents(GAIN_OR_DUCK);

    expect(nativePlayer.setVolume.mock.calls).toEqual([[1], [0.6], [0.6]]);
  });

  it('reloads at the current rate to play after a permanent loss', async () => {
    const {player} = await startPlayer('android');
    await player.setRate(1.2);
    await emitNativeEvents(PERMANENT_LOSS);
    await player.pause();

    await player.play();

    expect(nativePlayer.load).toHaveBeenCalledTimes(2);
    expect(nativePlayer.setRate.mock.calls).toEqual([[0.8], [1.2], [1.2]]);
  });

  it('does not reload a sound that was loaded after the permanent loss', async () => {
    const {player} = await startPlayer('android');
    await emitNativeEvents(PERMANENT_LOSS);
    await player.loadSound(rain, 1);

    await player.play();

    expect(nativePlayer.load).toHaveBeenCalledTimes(2);
  });

  it('reports a refused foreground service as an error', async () => {
    const {events} = await startPlayer('android');

    await emitNativeEvents(['player-error', {}]);

    expect(events).toEqual([{type: 'error'}]);
  });
});

describe('playback monitoring only on ios', () => {
  it('plays after a permanent loss without a reload', async () => {
    const {player} = await startPlayer('ios');
    await emitNativeEvents(PERMANENT_LOSS);
    await player.pause();

    await player.play();

    expect(nativePlayer.load).toHaveBeenCalledTimes(1);
  });
});
