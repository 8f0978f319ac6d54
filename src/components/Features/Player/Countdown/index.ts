export {Countdown} from './Countdown';
