import {DevSettings} from 'react-native';
import {FAKE_OUTCOMES, type FakeBilling} from '../fakes/createFakeBilling';

/** Adds the fake store's controls to React Native's developer menu. */
export function addBillingMenu(billing: FakeBilling) {
  for (const outcome of FAKE_OUTCOMES) {
    DevSettings.addMenuItem(`Store: ${outcome}`, () => {
      billing.outcome = outcome;
    });
  }
  DevSettings.addMenuItem(
    'Store: refund',
    () => void billing.setOwnedProduct(null),
  );
}
