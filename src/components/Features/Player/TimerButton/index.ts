export {TimerButton} from './TimerButton';
