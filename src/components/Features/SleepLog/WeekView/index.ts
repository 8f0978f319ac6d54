export {WeekView} from './WeekView';
