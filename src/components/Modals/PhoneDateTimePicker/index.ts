export {PhoneDateTimePicker} from './PhoneDateTimePicker';
