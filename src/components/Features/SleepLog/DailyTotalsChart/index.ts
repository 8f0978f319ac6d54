export {DailyTotalsChart} from './DailyTotalsChart';
