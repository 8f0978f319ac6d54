import {getSound} from '../../../src/domain/sound/sounds';
import {emitNativeEvents, nativePlayer} from './trackPlayerNativeMock';
import {createPlayer, PLATFORMS, startPlayer} from './trackPlayerSetup';

const rain = getSound('rain');

function getShownMetadata() {
  return nativePlayer.updateNowPlayingMetadata.mock.lastCall?.[0];
}

function getAppliedOptions() {
  return nativePlayer.updateOptions.mock.lastCall?.[0];
}

describe.each(PLATFORMS)('the lock-screen card on %s', platform => {
  it('shows the name, the artwork and a subtitle set before the first sound', async () => {
    const {player} = createPlayer(platform);
    await player.setCard({subtitle: 'Until 21:30', isAsleep: false});

    await player.loadSound(rain, 1);

    expect(getShownMetadata()).toMatchObject({
      title: 'Rain',
      artist: 'Until 21:30',
      artwork: {uri: 'asset_3'},
    });
  });

  it('keeps the name and the artwork when the subtitle changes', async () => {
    const {player} = await startPlayer(platform);

    await player.setCard({subtitle: 'Until 21:30', isAsleep: false});

    expect(getShownMetadata()).toMatchObject({
      title: 'Deep Womb',
      artist: 'Until 21:30',
      artwork: {uri: 'asset_3'},
    });
  });

  it('keeps the subtitle when the sound changes', async () => {
    const {player} = await startPlayer(platform);
    await player.setCard({subtitle: 'Until 21:30', isAsleep: false});

    await player.loadSound(rain, 1);

    expect(getShownMetadata()).toMatchObject({
      title: 'Rain',
      artist: 'Until 21:30',
    });
  });

  it('does not rebuild the buttons for a new subtitle', async () => {
    const {player} = await startPlayer(platform);

    await player.setCard({subtitle: 'Until 21:30', isAsleep: false});

    expect(nativePlayer.updateOptions).toHaveBeenCalledTimes(1);
  });

  it('keeps the progress interval when the sleep state changes', async () => {
    const {player} = await startPlayer(platform);

    await player.setCard({subtitle: '', isAsleep: true});

    expect(getAppliedOptions()).toMatchObject({
      progressUpdateEventInterval: 0.25,
    });
  });

  it.each([
    ['remote-play', 'remotePlay'],
    ['remote-pause', 'remotePause'],
    ['remote-stop', 'remoteStop'],
    ['remote-next', 'remoteNext'],
  ])('reports %s as %s', async (nativeName, type) => {
    const {events} = await startPlayer(platform);

    await emitNativeEvents([nativeName]);

    expect(events).toEqual([{type}]);
  });
});

describe('the lock-screen card by platform', () => {
  it.each([
    ['ios', ['play', 'pause', 'next']],
    ['android', ['play', 'pause', 'next', 'jumpBackward']],
  ] as const)(
    'passes every button with every update on %s',
    async (platform, capabilities) => {
      const {player} = await startPlayer(platform);

      await player.setCard({subtitle: '', isAsleep: true});

      expect(nativePlayer.updateOptions.mock.calls).toMatchObject([
        [{capabilities}],
        [{capabilities}],
      ]);
    },
  );

  it.each([
    ['ios', {isLiveStream: true}],
    ['android', {duration: -1}],
  ] as const)('hides the progress bar on %s', async (platform, metadata) => {
    await startPlayer(platform);

    expect(getShownMetadata()).toMatchObject(metadata);
  });

  it.each([
    ['ios', true],
    ['android', false],
  ] as const)(
    'sets autoUpdateMetadata on %s to %s',
    async (platform, autoUpdateMetadata) => {
      await startPlayer(platform);

      expect(nativePlayer.setupPlayer).toHaveBeenCalledWith(
        expect.objectContaining({autoUpdateMetadata}),
      );
    },
  );

  it('updates the card that ios keeps after a stop', async () => {
    const {player} = await startPlayer('ios');
    await player.stop();

    await player.setCard({subtitle: 'Off', isAsleep: false});

    expect(getShownMetadata()).toMatchObject({artist: 'Off'});
  });

  it('does not post the card again on android after a stop', async () => {
    const {player} = await startPlayer('android');
    await player.stop();

    await player.setCard({subtitle: 'Off', isAsleep: true});

    expect(nativePlayer.updateNowPlayingMetadata).toHaveBeenCalledTimes(1);
    expect(nativePlayer.updateOptions).toHaveBeenCalledTimes(1);
  });

  it("shows the app's own status icon on android", async () => {
    await startPlayer('android');

    expect(getAppliedOptions()).toMatchObject({icon: {uri: 'ic_heart'}});
  });

  it('keeps playing on android when the app is swiped away', async () => {
    await startPlayer('android');

    expect(getAppliedOptions()).toMatchObject({
      android: {appKilledPlaybackBehavior: 'continue-playback'},
    });
  });
});

describe('Asleep/Awake on android', () => {
  it.each([
    ['ic_asleep', false],
    ['ic_awake', true],
  ])('shows %s when isAsleep becomes %s', async (uri, isAsleep) => {
    const {player} = await startPlayer('android');
    await player.setCard({subtitle: '', isAsleep: !isAsleep});

    await player.setCard({subtitle: '', isAsleep});

    expect(getAppliedOptions()).toMatchObject({rewindIcon: {uri}});
  });

  it('shows a sleep state that changed while stopped at the next load', async () => {
    const {player} = await startPlayer('android');
    await player.stop();
    await player.setCard({subtitle: '', isAsleep: true});

    await player.loadSound(rain, 1);

    expect(getAppliedOptions()).toMatchObject({rewindIcon: {uri: 'ic_awake'}});
  });

  it('is part of the compact card', async () => {
    await startPlayer('android');

    expect(getAppliedOptions()).toMatchObject({
      compactCapabilities: ['play', 'pause', 'next', 'jumpBackward'],
    });
  });

  it('reports a press', async () => {
    const {events} = await startPlayer('android');

    await emitNativeEvents(['remote-jump-backward', {interval: 15}]);

    expect(events).toEqual([{type: 'remoteSleepToggle'}]);
  });
});
