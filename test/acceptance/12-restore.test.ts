import {renderApp} from '../support/renderApp';
import {getButton, pressButtons} from '../support/userActions';

describe('acceptance check 12: restore', () => {
  it('opens Player after a reinstall with an earlier Lifetime purchase', async () => {
    await renderApp({
      storedValues: {},
      entitlement: null,
      billingOutcome: 'alreadyOwned',
    });

    await pressButtons('Restore');

    expect(getButton('Turn on')).toBeOnTheScreen();
  });
});
