export {DateTimeField} from './DateTimeField';
