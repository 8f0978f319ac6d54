import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {getButton, pressButtons} from '../support/userActions';

async function makeFailingPurchase() {
  await renderApp({entitlement: null, billingOutcome: 'failure'});
  await pressButtons('Buy Lifetime');
}

describe('acceptance check 11: purchase failure', () => {
  it('keeps the paywall open', async () => {
    await makeFailingPurchase();

    expect(getButton('Buy Lifetime')).toBeEnabled();
  });

  it('shows an error toast', async () => {
    await makeFailingPurchase();

    expect(
      screen.getByText('The purchase didn’t go through. Please try again.'),
    ).toBeOnTheScreen();
  });
});
