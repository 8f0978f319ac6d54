import {NOW} from '../support/clock';
import {createEntry} from '../support/entries';
import {renderApp} from '../support/renderApp';
import {readStoredEntries} from '../support/storedValues';
import {pressButtons} from '../support/userActions';

async function pressAwakeWhilePlaying() {
  const app = await renderApp({
    isPlaying: true,
    entries: [createEntry('2027-01-08T20:00', null)],
  });
  await pressButtons('Awake');
  return app;
}

describe('acceptance check 5: Awake keeps playback', () => {
  it('stores the end time', async () => {
    const app = await pressAwakeWhilePlaying();

    expect(readStoredEntries(app.storage.values)).toMatchObject([{endAt: NOW}]);
  });

  it('keeps playback running', async () => {
    const app = await pressAwakeWhilePlaying();

    expect(app.audioPlayer.transport).toBe('playing');
  });
});
