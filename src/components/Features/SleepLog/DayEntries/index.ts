export {DayEntries} from './DayEntries';
