import {AppRegistry} from 'react-native';

import {getSound} from '../../../src/domain/sound/sounds';
import type {AudioPlayer} from '../../../src/services/audio/AudioPlayer';
import {emitNativeEvents, nativePlayer} from './trackPlayerNativeMock';
import {createPlayer, PLATFORMS, startPlayer} from './trackPlayerSetup';

const rain = getSound('rain');

describe.each(PLATFORMS)('createTrackPlayer on %s', platform => {
  describe('set-up', () => {
    it.each<
      [keyof typeof nativePlayer, (player: AudioPlayer) => Promise<void>]
    >([
      ['pause', player => player.pause()],
      ['stop', player => player.stop()],
      ['setVolume', player => player.setVolume(0.5)],
      ['setRate', player => player.setRate(1.2)],
      [
        'updateOptions',
        player => player.setCard({subtitle: '', isAsleep: true}),
      ],
    ])(
      'skips the native %s before the first sound',
      async (method, sendCommand) => {
        const {player} = createPlayer(platform);

        await sendCommand(player);

        expect(nativePlayer[method]).not.toHaveBeenCalled();
        expect(nativePlayer.setupPlayer).not.toHaveBeenCalled();
      },
    );

    it('sets the player up once', async () => {
      const {player} = await startPlayer(platform);

      await player.loadSound(rain, 1);

      expect(nativePlayer.setupPlayer).toHaveBeenCalledTimes(1);
    });

    it('sets the player up again after a failed set-up', async () => {
      const {player} = createPlayer(platform);
      nativePlayer.setupPlayer.mockRejectedValueOnce(new Error('refused'));
      await expect(player.loadSound(rain, 1)).rejects.toThrow('refused');

      await player.loadSound(rain, 1);

      expect(nativePlayer.setupPlayer).toHaveBeenCalledTimes(2);
    });

    it('retries failed options without a second set-up', async () => {
      const {player} = createPlayer(platform);
      nativePlayer.updateOptions.mockRejectedValueOnce(new Error('refused'));
      await expect(player.loadSound(rain, 1)).rejects.toThrow('refused');

      await player.loadSound(rain, 1);

      expect(nativePlayer.updateOptions).toHaveBeenCalledTimes(2);
      expect(nativePlayer.setupPlayer).toHaveBeenCalledTimes(1);
    });

    it('leaves interruptions to the app', async () => {
      await startPlayer(platform);

      expect(nativePlayer.setupPlayer).toHaveBeenCalledWith(
        expect.objectContaining({autoHandleInterruptions: false}),
      );
    });
  });

  describe('loadSound', () => {
    it('repeats the queue', async () => {
      await startPlayer(platform);

      expect(nativePlayer.setRepeatMode).toHaveBeenLastCalledWith('queue');
    });

    it('replaces the one track when the sound changes', async () => {
      const {player} = await startPlayer(platform);

      await player.loadSound(rain, 1);

      expect(nativePlayer.load.mock.calls).toMatchObject([
        [{title: 'Deep Womb'}],
        [{title: 'Rain'}],
      ]);
      expect(nativePlayer.add).not.toHaveBeenCalled();
      expect(nativePlayer.setQueue).not.toHaveBeenCalled();
    });

    it('loads the same sound again after a stop', async () => {
      const {player} = await startPlayer(platform);
      await player.stop();

      await player.loadSound(getSound('deepWomb'), 0.8);

      expect(nativePlayer.load).toHaveBeenCalledTimes(2);
    });

    it('passes the whole resolved asset as the url', async () => {
      const {player} = createPlayer(platform);

      await player.loadSound(rain, 1);

      expect(nativePlayer.load).toHaveBeenCalledWith(
        expect.objectContaining({
          url: {uri: 'asset_2', width: 0, height: 0, scale: 1},
        }),
      );
    });

    it('sets the rate with every load', async () => {
      const {player} = await startPlayer(platform);

      await player.loadSound(rain, 1);

      expect(nativePlayer.setRate.mock.calls).toEqual([[0.8], [1]]);
    });

    it('applies a volume that was set before the set-up', async () => {
      const {player} = createPlayer(platform);
      await player.setVolume(0.2);

      await player.loadSound(rain, 1);

      expect(nativePlayer.setVolume.mock.calls).toEqual([[0.2]]);
    });

    it('does not start playback', async () => {
      const {player} = createPlayer(platform);

      await player.loadSound(rain, 1);

      expect(await nativePlayer.getPlayWhenReady()).toBe(false);
    });
  });

  describe('play', () => {
    it('resumes from a pause without a reload', async () => {
      const {player} = await startPlayer(platform);
      await player.pause();

      await player.play();

      expect(await nativePlayer.getPlayWhenReady()).toBe(true);
      expect(nativePlayer.load).toHaveBeenCalledTimes(1);
    });

    it('rejects after a stop', async () => {
      const {player} = await startPlayer(platform);
      await player.stop();

      await expect(player.play()).rejects.toThrow('call loadSound first');
    });

    it('rejects when the system refuses the start', async () => {
      const {player} = createPlayer(platform);
      await player.loadSound(rain, 1);
      nativePlayer.play.mockRejectedValueOnce(new Error('refused'));

      await expect(player.play()).rejects.toThrow('refused');
    });

    it('rejects when the player stays paused without an error', async () => {
      const {player} = createPlayer(platform);
      await player.loadSound(rain, 1);
      nativePlayer.play.mockResolvedValueOnce();

      await expect(player.play()).rejects.toThrow('playWhenReady must be true');
    });
  });

  describe('during playback', () => {
    it('pauses', async () => {
      const {player} = await startPlayer(platform);

      await player.pause();

      expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
    });

    it('stops without emptying the queue', async () => {
      const {player} = await startPlayer(platform);

      await player.stop();

      expect(nativePlayer.stop).toHaveBeenCalledTimes(1);
      expect(nativePlayer.reset).not.toHaveBeenCalled();
      expect(nativePlayer.setQueue).not.toHaveBeenCalled();
    });

    it('changes the volume', async () => {
      const {player} = await startPlayer(platform);

      await player.setVolume(0.3);

      expect(nativePlayer.setVolume).toHaveBeenLastCalledWith(0.3);
    });

    it('changes the rate', async () => {
      const {player} = await startPlayer(platform);

      await player.setRate(1.2);

      expect(nativePlayer.setRate).toHaveBeenLastCalledWith(1.2);
    });

    it('requests progress every 0.25 s', async () => {
      await startPlayer(platform);

      expect(nativePlayer.updateOptions).toHaveBeenCalledWith(
        expect.objectContaining({progressUpdateEventInterval: 0.25}),
      );
    });

    it('reports the position', async () => {
      const {events} = await startPlayer(platform);

      await emitNativeEvents(['playback-progress-updated', {position: 1.25}]);

      expect(events).toEqual([{type: 'progress', positionSeconds: 1.25}]);
    });

    it('has no JS timer pending', async () => {
      await startPlayer(platform);

      expect(jest.getTimerCount()).toBe(0);
    });
  });
});

describe('the playback service on android', () => {
  it('is a headless task that ends at once', async () => {
    createPlayer('android');

    const [taskKey, getTask] = jest.mocked(AppRegistry.registerHeadlessTask)
      .mock.lastCall!;

    expect(taskKey).toBe('TrackPlayer');
    await expect(getTask()({})).resolves.toBeUndefined();
  });
});
