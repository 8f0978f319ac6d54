export {SleepButton} from './SleepButton';
