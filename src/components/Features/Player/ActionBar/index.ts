export {ActionBar} from './ActionBar';
