import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {pressButtons} from '../support/userActions';

describe('acceptance check 7: empty log', () => {
  it('shows the empty-state message on a fresh install', async () => {
    await renderApp({storedValues: {}, entitlement: null});

    await pressButtons('Buy Lifetime', 'Sleep Log');

    expect(
      screen.getByText('No sleep logged yet. Tap Asleep on the player.'),
    ).toBeOnTheScreen();
  });
});
