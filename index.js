import {registerApp} from './registerApp';
import {PhoneDateTimePicker} from './src/components/Modals/PhoneDateTimePicker';
import {createPhoneServices} from './src/services/createPhoneServices';

registerApp({
  services: createPhoneServices(),
  DateTimePicker: PhoneDateTimePicker,
});
