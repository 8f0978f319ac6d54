export {SleepStatus} from './SleepStatus';
