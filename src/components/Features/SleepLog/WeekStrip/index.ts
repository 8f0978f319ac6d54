export {WeekStrip} from './WeekStrip';
