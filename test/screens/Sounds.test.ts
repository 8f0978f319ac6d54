import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {getButton, pressButtons} from '../support/userActions';

async function openSounds() {
  const app = await renderApp();
  await pressButtons('Sound: Deep Womb');
  return app;
}

it('offers a preview of each of the 16 sounds', async () => {
  await openSounds();

  expect(screen.getAllByRole('button', {name: /^Preview /})).toHaveLength(16);
});

it('returns to Player with the chosen sound', async () => {
  await openSounds();

  await pressButtons(/^Rain/);

  expect(getButton('Sound: Rain')).toBeOnTheScreen();
});

it('plays a preview', async () => {
  const app = await openSounds();

  await pressButtons('Preview Waves');

  expect(app.audioPlayer).toMatchObject({
    soundId: 'waves',
    transport: 'playing',
  });
});

it.each(['Stop preview', 'Back'])('ends the preview on %s', async name => {
  const app = await openSounds();

  await pressButtons('Preview Waves', name);

  expect(app.audioPlayer.transport).toBe('stopped');
});
