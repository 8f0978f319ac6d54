import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {registerApp} from '../../registerApp';
import {PhoneDateTimePicker} from '../../src/components/Modals/PhoneDateTimePicker';
import {createPhoneServices} from '../../src/services/createPhoneServices';
import {createFakeBilling} from '../fakes/createFakeBilling';
import {addBillingMenu} from './addBillingMenu';

const billing = createFakeBilling(createAsyncStorage('fakeStore'));
addBillingMenu(billing);

registerApp({
  services: {...createPhoneServices(), billing},
  DateTimePicker: PhoneDateTimePicker,
});
