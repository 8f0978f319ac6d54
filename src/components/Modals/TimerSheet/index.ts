export {TimerSheet} from './TimerSheet';
