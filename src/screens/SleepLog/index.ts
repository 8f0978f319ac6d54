export {SleepLog} from './SleepLog';
